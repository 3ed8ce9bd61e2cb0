export default { title: 'Trip details' };
