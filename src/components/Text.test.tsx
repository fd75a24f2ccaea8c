import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

it('sets no lineHeight on a text that shrinks to fit', () => {
  render(<Text adjustsFontSizeToFit>R$151.00</Text>);

  const style = StyleSheet.flatten(screen.getByText('R$151.00').props.style);

  expect(style).not.toHaveProperty('lineHeight');
});
