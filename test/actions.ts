import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Replaces the field's text. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function emitLink(url: string) {
  jest.mocked(Linking.addEventListener).mock.calls.forEach(([, listener]) => listener({ url }));
}
