const stage = (headline, detail) => ({ headline, detail });

export default {
  settings: 'Ajustes',
  calendar: 'Calendario',
  alerts: 'Alertas',
  dispatch: 'Central',
  chipUnread: '{{name}}, {{total}} sin leer',
  noChildren: 'Aún no hay menores vinculados. Su proveedor los agrega a su cuenta.',
  noRides: 'Hoy no hay viajes',
  nextRide: 'Próximo viaje: {{when}}',
  noNextRide: 'No hay próximos viajes programados.',
  updating: 'Actualizando. Última actualización: {{time}}',
  notUpdated: 'No se pudieron actualizar los viajes; puede que esto no esté al día.',
  openMap: 'Mapa en vivo',
  openTrip: 'Detalles del viaje',
  confirmed: 'Confirmado.',
  confirmPending: 'Confirmación pendiente.',
  latest: 'Lo último: {{event}}, {{time}}.',
  steps: { onTheWay: 'En camino', onBoard: 'A bordo', droppedOff: 'Bajó' },

  theTime_one: 'la {{time}}',
  theTime_other: 'las {{time}}',
  stage: {
    scheduled: {
      headline_pickup: 'Recogida a {{time}}',
      headline_dropoff: 'Llegada a {{time}}',
      detail: 'Programada en {{stop}}, autobús {{bus}}.',
    },
    overdue: stage('Aún no ha salido', 'El autobús {{bus}} debía iniciar su ruta a {{start}}.'),
    onTheWay: {
      headline_pickup: 'Autobús en camino',
      headline_dropoff: 'Ruta iniciada',
      detail_pickup: 'Autobús {{bus}}, programado a {{time}}.',
      detail_dropoff: 'Autobús {{bus}}, programado a {{time}} en {{stop}}.',
    },
    pastStop: stage('El autobús ya pasó', 'Autobús {{bus}}.'),
    onBoard: stage('A bordo desde {{time}}', 'Subió al autobús {{bus}}{{atPlace}}.'),
    onWrongBus: stage('En otro autobús desde {{time}}', 'Subió al autobús {{bus}}{{atPlace}}.'),
    droppedOff: stage('Bajó a {{time}}', 'Bajó del autobús {{bus}}{{atPlace}}.'),
    atWrongStop: stage('Bajó en otra parada a {{time}}', 'Bajó del autobús {{bus}}{{atPlace}}.'),
    boardingMissing: stage(
      'No consta que haya subido',
      'Autobús {{bus}}, a {{time}}. Puede que haya faltado el escaneo.'
    ),
    stopMissed: stage(
      'El autobús no pasó',
      'A {{time}}, el autobús {{bus}} no había pasado cerca de {{stop}}. No se registró la subida.'
    ),
    dropOffMissing: stage(
      'No consta que haya bajado',
      'A {{time}} podía seguir en el autobús {{bus}}.'
    ),
    endedOnBoard: stage(
      'Subió a {{time}}',
      'El autobús {{bus}} terminó su ruta. No hay escaneo de bajada.'
    ),
    endedUnscanned: stage('Ruta terminada', 'Autobús {{bus}}.'),
    skipped: stage('Omitido', 'No se le espera en el autobús {{bus}} a {{time}}.'),
    cancelled: stage('Viaje cancelado', 'El autobús {{bus}} no pasará por {{stop}} a {{time}}.'),
  },
  noScan: 'No consta ningún escaneo.',
  routeHasNoScans: 'Esta ruta no ha estado informando escaneos.',
  warning: {
    late: 'Lleva {{duration}} de retraso.',
    cancelled: 'Este viaje se canceló.',
    pendingSkip: 'Omisión pendiente: aún no se envió, así que el autobús todavía le espera.',
    pendingUnskip: 'Cambio pendiente: aún no se envió, así que el viaje sigue omitido.',
  },

  noDispatch:
    'Si no sabe dónde está su hijo o hija, llame a la escuela o a la empresa de transporte.',
  dismissTitle: '¿Descartar esta alerta?',
  dismissMessage: 'Descártela solo si sabe dónde está {{child}}.',

  failed: {
    skipped: 'No se pudo omitir el viaje',
    confirmed: 'No se pudo confirmar el viaje',
    undo: 'No se pudo deshacer el cambio',
    ride: '{{child}} · {{ride}} · {{when}}.',
    cutoff: 'Llegó a su proveedor después de la hora límite.',
    refused: 'Su proveedor no pudo aceptarlo.',
    stillExpected: 'El autobús todavía espera a {{child}}.',
    stillSkipped: 'El autobús no espera a {{child}}.',
    contact: 'Contactar con la central',
    acknowledge: 'Entendido',
  },
  permission: {
    title: 'Las notificaciones están desactivadas',
    message: 'Las alertas siguen apareciendo en Alertas mientras la aplicación está abierta.',
    inBrowser: 'Para activarlas, permítalas en los ajustes del sitio de su navegador.',
    openSettings: 'Abrir ajustes',
    allow: 'Activar',
  },
};
