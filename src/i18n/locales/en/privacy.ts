export const privacy = {
  title: 'Your data',
  summary: 'What we keep and why',
  message: 'The app has no ads and no ad trackers.',
  buyerContact: {
    title: 'Name and phone',
    message:
      'So the driver can reach you. Shared only after they accept your order, until it ends.',
  },
  addresses: {
    title: 'Addresses',
    message:
      'To find drivers near you. A driver sees the full address only during your delivery. We never track your location.',
  },
  orders: {
    title: 'Orders and delivery photos',
    message:
      "For your history and the driver's bill. Only you and the driver see the photo. We keep no card or bank details.",
  },
  ratings: {
    title: 'Ratings',
    message: 'Your stars and comments are public, without your name.',
  },
  sellerProfile: {
    title: 'Profile and phone',
    message:
      'Customers see your name, vehicle, plate, rating and catalog. Your customer sees your phone during the delivery and for 24 hours after it.',
  },
  identity: {
    title: 'CPF, selfie and document',
    message:
      'To check who you are, with your ANP number if you give one. Our reviewers see them; customers never do.',
  },
  position: {
    title: 'Location',
    message:
      'While you are online, customers see roughly where you are. Only your customer sees the exact route, which we erase 30 days after the order.',
  },
  sales: {
    title: 'Orders, photos and bills',
    message:
      'For your history and your monthly bill. Only you and the customer see a delivery photo.',
  },
  reviews: {
    title: 'Name, phone and reviews',
    message: 'Each registration records who reviewed it and when. Drivers never see who it was.',
  },
  signIn: {
    title: 'Email, password and passkeys',
    message:
      'To sign you in. Your password is stored in a form nobody can read, and your network address is used only to limit repeated attempts.',
  },
  deletion: 'You can ask us to erase your data in Account, under "Delete my data".',
};
