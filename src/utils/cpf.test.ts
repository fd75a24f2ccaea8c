import { formatCpf } from './cpf';

it.each(['52998224725', '529.982.247-25', ' 529 982 247 25\n', 'CPF: 529982247/25'])(
  'masks the pasted text %j',
  (text) => {
    expect(formatCpf(text)).toBe('529.982.247-25');
  },
);

it('removes a trailing separator, so that backspace can pass it', () => {
  expect(formatCpf('529.')).toBe('529');
});
