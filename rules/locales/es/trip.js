export default {
  title: 'Detalles del viaje',
  gone: 'Este viaje ya no está en el horario.',
  routeStarts: 'Inicio de la ruta',
  routeEnds: 'Fin de la ruta',
  atStop: { pickup: 'Subida programada', dropoff: 'Bajada programada' },
  driver: 'Conduce',
  aide: 'Asistente',
  photo: 'Foto de {{name}}',
  timeline: 'Cronología',
  noEvents: 'No se ha informado nada sobre este viaje.',
  timelineFailed: 'No se pudo actualizar la cronología; puede estar incompleta.',
};
