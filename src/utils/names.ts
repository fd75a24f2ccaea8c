function splitName(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitName(name)[0] ?? '';
}

/** The first letters of the first and last names. */
export function getInitials(name: string): string {
  const [firstName = '', ...otherNames] = splitName(name);
  const [firstInitial = ''] = firstName;
  const [lastInitial = ''] = otherNames.at(-1) ?? '';
  return (firstInitial + lastInitial).toUpperCase();
}
