// A change to what the notice says needs a new NOTICE_VERSION in rules/notice.js.
export default {
  points: {
    information: {
      title: 'Solo para informar',
      body: 'Esta aplicación no es un servicio de emergencia. No puede enviar ayuda.',
    },
    estimates: {
      title: 'Las horas de llegada son estimadas',
      body: 'El autobús puede llegar antes o después de lo indicado.',
    },
    alerts: {
      title: 'Las alertas pueden tardar o no llegar',
      body: 'Con la aplicación cerrada solo llegan alertas por SMS, si su proveedor las ofrece y usted las activa.',
    },
    dispatch: {
      title: 'Los mensajes pueden esperar',
      body: 'Puede que la central no vea un mensaje de inmediato.',
    },
  },
  emergencyTitle: 'En una emergencia',
  callNumber: 'Si un menor está en peligro o no aparece, llame al {{number}}.',
  callLocalNumber:
    'Si un menor está en peligro o no aparece, llame a su número local de emergencias.',
  reachesPhonesPlace: 'Ese número comunica con los servicios del lugar donde está su teléfono.',
  short: 'No es un servicio de emergencia.',
  cannotSendHelp: 'Esta aplicación no puede enviar ayuda.',
  adult: 'Soy padre, madre o tutor y tengo 18 años o más',

  screen: {
    title: 'Aviso de seguridad',
    firstTitle: 'Antes de empezar',
    changed: 'Este aviso cambió. Por favor, léalo de nuevo.',
    continue: 'Continuar',
    tickFirst: 'Marque la casilla para continuar.',
    failed: 'No se pudo guardar su respuesta. Revise su conexión y toque Continuar otra vez.',
    outdated:
      'Su proveedor usa otra versión de este aviso. Actualice la aplicación para continuar.',
    decline: 'Rechazar',
    declineTitle: '¿Rechazar y cerrar sesión?',
    declineMessage:
      'La aplicación solo muestra los viajes a padres, madres o tutores de 18 años o más que aceptan este aviso. Su hijo o hija viaja como siempre, y usted puede volver a entrar cuando quiera.',
    declineConfirm: 'Cerrar sesión',
  },
  permission: {
    title: 'Notificaciones',
    heading: 'Sepa cuándo su hijo o hija sube y baja',
    why: 'Permita las notificaciones para enterarse de subidas, bajadas y retrasos. Puede elegir cuáles en Ajustes.',
    allow: 'Permitir notificaciones',
    later: 'Ahora no',
  },
};
