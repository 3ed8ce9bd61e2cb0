export default {
  channels: {
    urgent: 'Bajada sin registrar',
    rides: 'Alertas de viajes',
    dispatch: 'Mensajes de la central',
    quiet: 'Novedades sin sonido',
  },
  reply: 'Mensaje de la central',
  messageNotSent: 'Su mensaje a la central no se envió. Abra Central para verlo.',
  unlockPrompt: 'Desbloquear School Bus',
};
