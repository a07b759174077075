import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Da cotação ao recebimento, no celular.',
  email: 'E-mail',
  password: 'Senha',
  passwordHint: 'Pelo menos 8 caracteres.',
  showPassword: 'Mostrar senha',
  hidePassword: 'Ocultar senha',
  backToSignIn: 'Voltar para entrar',
  signIn: {
    title: 'Bem-vindo de volta',
    submit: 'Entrar',
    createAccount: 'Criar uma conta',
    forgotPassword: 'Esqueceu a senha?',
  },
  signUp: {
    title: 'Crie sua conta',
    subtitle: 'Se você foi convidado, use o e-mail que recebeu o convite.',
    submit: 'Criar conta',
  },
  reset: {
    title: 'Redefina sua senha',
    subtitle: 'Enviaremos um link por e-mail para você escolher outra.',
    submit: 'Enviar link',
    sent: 'Se {{email}} tiver uma conta, o link está a caminho.',
  },
  company: {
    title: 'Cadastre sua empresa',
    subtitle: 'Você será o gerente e poderá convidar sua equipe depois.',
    userName: 'Seu nome',
    companyName: 'Nome da empresa',
    taxId: 'CNPJ',
    submit: 'Criar empresa',
  },
  deactivated: { title: 'Seu acesso está desativado', hint: 'Peça ao gerente da empresa para reativá-lo.' },
  errors: {
    accountDisabled: 'Esta conta está desativada.',
    alreadyMember: 'Esta conta já pertence a uma empresa.',
    emailInUse: 'Este e-mail já tem uma conta. Entre com ele.',
    passwordTooShort: 'Use pelo menos 8 caracteres.',
    tooManyAttempts: 'Muitas tentativas. Aguarde alguns minutos e tente de novo.',
    wrongCredentials: 'E-mail ou senha incorretos.',
  },
};
