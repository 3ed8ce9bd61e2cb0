export default {
  code: '{{code}} es su código de acceso del autobús escolar. Vale por 10 minutos. No lo comparta.',
  turnedOn:
    'Las alertas por SMS del autobús escolar están activadas. Son informativas, pueden llegar tarde o no llegar y las horas son estimadas. No es un servicio de emergencia. {{emergency}} Responda STOP para desactivarlas.',
  lapsed:
    'Las alertas por SMS del autobús escolar terminaron porque la aplicación no se abrió en 30 días. Inicie sesión para volver a activarlas.',
  reply:
    'La central de {{provider}} le envió un mensaje. Abra la aplicación del autobús escolar para leerlo.',
  notRead:
    'Nadie lee las respuestas a este número. {{emergency}} Responda STOP para desactivar las alertas por SMS.',
  callNumber: 'En una emergencia, llame al {{number}}.',
  callLocal: 'En una emergencia, llame a su número local de emergencias.',
};
