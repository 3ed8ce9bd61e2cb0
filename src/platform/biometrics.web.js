export const checkBiometrics = async () => 'web';

export const confirmBeforeGuarding = async () => false;

export const explainPromptError = () => 'unusable';
