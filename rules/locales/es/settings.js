export default { title: 'Ajustes' };
