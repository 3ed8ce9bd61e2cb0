const row = (title, description) => ({ title, description });

export default {
  title: 'Ajustes',
  notSaved: 'No se guardó. Revise su conexión e inténtelo de nuevo.',

  delivery: {
    title: 'Con la aplicación cerrada',
    textsOn: 'Las alertas llegan por SMS, salvo el inicio y el fin de la ruta.',
    textsOff: 'No llega ninguna alerta, a menos que active las alertas por SMS.',
    textsNotOffered: 'No llega ninguna alerta, porque su proveedor no ofrece alertas por SMS.',
  },
  texts: row(
    'Alertas por SMS',
    'Se envían al {{phone}}. Pueden tener costo. Responda STOP para cancelarlas.'
  ),
  test: {
    ...row('Enviar una alerta de prueba', 'Vea cómo llega una alerta a este teléfono.'),
    sent: 'Enviada. La encontrará en Alertas.',
    sentWithText: 'Enviada, también por SMS. La encontrará en Alertas.',
    failed: 'La alerta de prueba no se envió. Revise su conexión e inténtelo de nuevo.',
  },

  alerts: {
    title: 'Alertas',
    approaching: row('El autobús se acerca', 'El autobús está a pocos minutos de la parada.'),
    boarded: row('Subida al autobús', 'Se registra que su hijo o hija subió.'),
    dropped_off: row('Bajada del autobús', 'Se registra que su hijo o hija bajó.'),
    boarding_missing: row(
      'Subida sin registrar',
      'El autobús siguió su ruta sin registrar a su hijo o hija.'
    ),
    drop_off_missing: row(
      'Bajada sin registrar',
      'Su hijo o hija podría seguir en el autobús. El inicio lo muestra aunque apague la alerta.'
    ),
    delayed: row('Retrasos', 'El autobús lleva 5 minutos o más de retraso.'),
    schedule_changed: row(
      'Cambios de horario',
      'Cambia la hora, la parada, el autobús o el conductor.'
    ),
    cancelled: row('Viajes cancelados', 'Se cancela un viaje.'),
    route_started: row('Inicio de la ruta', 'El autobús sale. Sin sonido.'),
    route_completed: row('Fin de la ruta', 'El autobús termina su ruta. Sin sonido.'),
  },
  approach: {
    value: 'Unos {{minutes}} min antes',
    fewer: 'Un minuto menos',
    more: 'Un minuto más',
  },

  phone: 'Este teléfono',
  language: 'Idioma',
  biometrics: {
    title: 'Desbloqueo con rostro o huella',
    available: 'Se pide cada vez que se inicia la aplicación.',
    noHardware: 'Este teléfono no ofrece a las aplicaciones desbloqueo con rostro o huella.',
    notEnrolled: 'Primero registre un rostro o una huella en los ajustes del teléfono.',
    expoGo: 'Funciona en la aplicación instalada, pero no en Expo Go.',
    web: 'Funciona en la aplicación del teléfono, pero no en un navegador.',
    failed: 'No se confirmó su rostro o huella, así que no cambió nada.',
  },

  help: 'Ayuda',
  dispatch: 'Central',
  notice: row('Aviso de seguridad', 'Esta aplicación no es un servicio de emergencia.'),

  account: 'Cuenta',
  export: {
    ...row(
      'Exportar mis datos',
      'Sus decisiones de viaje, mensajes y alertas, en un archivo JSON.'
    ),
    failed: 'No se pudieron exportar sus datos. Revise su conexión e inténtelo de nuevo.',
  },
  signOut: {
    ...row('Cerrar sesión', 'Sesión de {{name}}, {{phone}}.'),
    question: '¿Cerrar sesión?',
    effect: 'Las alertas dejan de llegar a este teléfono y se borran de él los datos de sus hijos.',
    texts: 'Las alertas por SMS también terminan, salvo que tenga una sesión en otro teléfono.',
    unsent_one: 'Hay 1 mensaje o cambio de viaje sin enviar. Si cierra la sesión, no se enviará.',
    unsent_other:
      'Hay {{count}} mensajes o cambios de viaje sin enviar. Si cierra la sesión, no se enviarán.',
    anyway: 'Cerrar sesión de todos modos',
  },
};
