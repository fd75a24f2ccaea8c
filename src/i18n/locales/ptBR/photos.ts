import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  takePhoto: 'Tirar foto',
  retake: 'Tirar outra',
  pickFromGallery: 'Escolher da galeria',
  preview: 'Sua foto',
  expand: 'Ver em tela cheia: {{label}}',
  zoomHint: 'Use dois dedos ou toque duas vezes para ampliar',
  captureFailed: 'Não deu para usar essa foto. Tente de novo.',
  loadFailed: 'A foto não carregou',
  permission: {
    title: 'Precisamos da sua câmera',
    allow: 'Permitir câmera',
    refusedTitle: 'Sem acesso à câmera',
    blockedMessage: 'Libere a câmera para o Botijá nas configurações do celular e volte aqui.',
  },
  cameraError: {
    title: 'A câmera não abriu',
    message: 'Feche outros apps que estejam usando a câmera e tente de novo.',
  },
};
