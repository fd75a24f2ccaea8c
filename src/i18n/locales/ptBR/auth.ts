import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Gás e água na sua porta em minutos',
  name: 'Nome completo',
  namePlaceholder: 'Nome e sobrenome',
  phone: 'Telefone',
  email: 'E-mail',
  emailPlaceholder: 'voce@exemplo.com',
  password: 'Senha',
  passwordPlaceholder: 'Sua senha',
  newPassword: 'Nova senha',
  newPasswordPlaceholder: 'Crie uma senha',
  passwordRule: 'Use pelo menos {{min}} caracteres',
  showPassword: 'Mostrar senha',
  hidePassword: 'Ocultar senha',
  rememberMe: 'Lembrar-me',
  signIn: {
    action: 'Entrar',
    withPasskey: 'Usar chave de acesso',
    forgotPassword: 'Esqueci a senha',
  },
  signUp: {
    action: 'Criar conta',
    role: 'Tipo de conta',
    roles: {
      buyer: { title: 'Cliente', description: 'Quero pedir' },
      seller: { title: 'Entregador', description: 'Quero vender' },
    },
    title: 'Falta pouco, {{name}}',
    signInInstead: 'Entrar com este e-mail',
    withPasskey: 'Criar chave de acesso',
    privacy: 'Como usamos seus dados',
  },
  reset: {
    request: {
      title: 'Esqueceu a senha?',
      message: 'Vamos enviar um código por e-mail para você criar outra senha.',
      action: 'Enviar código',
    },
    confirm: {
      title: 'Veja seu e-mail',
      message: 'Se este e-mail tiver uma conta, o código já está a caminho.',
      code: 'Código de 6 dígitos',
      codeHint: 'Vale por 15 minutos. Veja também o spam.',
      incompleteCode: 'Digite os 6 dígitos que chegaram por e-mail',
      action: 'Salvar e entrar',
      resend: 'Enviar outro código',
      resent: 'Novo código solicitado. Use o e-mail mais recente.',
    },
    unavailable: {
      title: 'Não dá para enviar o código',
      withSupport: 'Fale com a gente em {{contact}} para recuperar sua conta.',
      withoutSupport: 'Se você tem uma chave de acesso, entre com ela.',
      back: 'Voltar para o login',
    },
  },
};
