const scan = (title, body) => ({ title, body });

export default {
  ride: { pickup: 'viaje de la mañana', dropoff: 'viaje de la tarde' },
  atPlace: ' en {{place}}',
  route_started: {
    title: 'El autobús de {{child}} inició su ruta',
    body: 'El autobús {{bus}} inició la ruta de {{child}}, {{time}}.',
  },
  route_completed: {
    title: 'El autobús de {{child}} terminó su ruta',
    body: 'El autobús {{bus}} terminó la ruta de {{child}}, {{time}}.',
  },
  boarded: {
    pickup: scan(
      'Recogieron a {{child}}',
      'Recogieron a {{child}}. Subió al autobús {{bus}}{{atPlace}}, {{time}}.'
    ),
    dropoff: scan(
      '{{child}} está en el autobús',
      '{{child}} subió al autobús {{bus}}{{atPlace}}, {{time}}.'
    ),
    wrongBusTitle: '{{child}} subió a otro autobús',
  },
  dropped_off: {
    title: '{{child}} bajó del autobús',
    wrongStopTitle: '{{child}} bajó en otra parada',
    body: '{{child}} bajó del autobús{{atPlace}}, {{time}}.',
  },
  wrongBus: 'El autobús {{bus}} no es el programado ({{scheduledBus}}).',
  wrongStop: 'No es la parada programada.',
  despiteSkip: 'Este viaje estaba marcado como omitido.',
  late: 'Se informó con {{duration}} de retraso.',
  approaching: {
    title: 'El autobús se acerca a la parada de {{child}}',
    body: 'El autobús {{bus}} está a unos {{duration}} de la parada de {{child}} (llegada: {{arrival}}). Es una estimación.',
  },
  delayed: {
    title: 'El autobús de {{child}} lleva {{duration}} de retraso',
    body: 'El autobús {{bus}} lleva {{duration}} de retraso en el {{ride}} de {{child}} del {{day}} (aviso: {{time}}).',
  },
  cancelled: {
    title: 'Se canceló el {{ride}} de {{child}}',
    body: 'Se canceló el {{ride}} de {{child}} del {{day}} (autobús {{bus}}).',
  },
  schedule_changed: {
    title: 'Cambió el horario de {{child}}',
    body: 'Cambió el {{ride}} de {{child}} del {{day}}.',
    removed: 'Se quitó del horario el {{ride}} de {{child}} del {{day}}.',
    reinstated: 'Ya no está cancelado.',
    time: 'Nueva hora: {{to}} (antes {{from}}).',
    date: 'Nuevo día: {{to}} (antes {{from}}).',
    stop: 'Nueva parada: {{to}}.',
    stopUnnamed: 'Cambió la parada.',
    bus: 'Nuevo autobús: {{to}} (antes {{from}}).',
    driver: 'Ahora conduce {{to}}.',
    count: 'En total cambiaron {{total}} viajes.',
  },
  boarding_missing: {
    title: 'No consta que {{child}} haya subido',
    body: 'No se registró la subida de {{child}}. Puede que haya faltado el escaneo.',
    asOf: 'Autobús {{bus}}, {{time}}.',
    stopMissedTitle: 'El autobús no pasó por la parada de {{child}}',
    stopMissedBody:
      'El autobús {{bus}} no pasó cerca de la parada de {{child}} (aviso: {{time}}). No se registró la subida de {{child}}.',
  },
  drop_off_missing: {
    title: 'No consta que {{child}} haya bajado',
    body: 'No se registró la bajada de {{child}}, que podría seguir en el autobús {{bus}}.',
    passed: 'El autobús ya pasó la parada (aviso: {{time}}).',
    completed: 'La ruta ya terminó (aviso: {{time}}).',
    cancelled: 'La ruta se canceló (aviso: {{time}}).',
    silent: 'El autobús lleva retraso y no envía señal (aviso: {{time}}).',
    advice: 'Puede que haya faltado el escaneo. Comuníquese con la central.',
  },
  corrected: {
    title: 'Corrección sobre {{child}}',
    boarded: 'El aviso de que {{child}} subió ({{scanTime}}) fue un error y queda anulado.',
    dropped_off: 'El aviso de que {{child}} bajó ({{scanTime}}) fue un error y queda anulado.',
    now: {
      none: 'No hay ningún escaneo en este viaje.',
      boarded: 'Según el último escaneo, {{child}} está en el autobús.',
      dropped_off: 'Según el último escaneo, {{child}} bajó del autobús.',
    },
  },
  resolved: {
    title: 'Novedad sobre {{child}}',
    boarded: 'Llegó un escaneo: {{child}} subió al autobús {{bus}}, {{scanTime}}.',
    dropped_off: 'Llegó un escaneo: {{child}} bajó del autobús, {{scanTime}}.',
  },
  underTitle: {
    route_started: { body: 'Autobús {{bus}}, {{time}}.' },
    route_completed: { body: 'Autobús {{bus}}, {{time}}.' },
    boarded: {
      pickup: { body: 'Subió al autobús {{bus}}{{atPlace}}, {{time}}.' },
      dropoff: { body: 'Subió al autobús {{bus}}{{atPlace}}, {{time}}.' },
    },
    dropped_off: { body: 'Autobús {{bus}}{{atPlace}}, {{time}}.' },
    delayed: { body: 'Autobús {{bus}}, {{ride}} del {{day}} (aviso: {{time}}).' },
    cancelled: { body: 'Autobús {{bus}}, {{day}}.' },
    boarding_missing: { body: 'Puede que haya faltado el escaneo.' },
    drop_off_missing: { body: '{{child}} podría seguir en el autobús {{bus}}.' },
  },
  test: {
    title: 'Alerta de prueba',
    body: 'Esto es una prueba. Así llegan las alertas sobre sus hijos.',
  },
};
