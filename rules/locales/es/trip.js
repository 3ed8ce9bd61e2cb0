export default { title: 'Detalles del viaje' };
