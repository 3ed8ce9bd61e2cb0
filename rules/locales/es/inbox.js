export default {
  title: 'Alertas',
  everyone: 'Todas',
  unread: 'Sin leer.',
  unreadCount: '{{total}} sin leer',
  markAllRead: 'Marcar todas como leídas',
  markRead: 'Marcar como leída: {{title}}',
  resolved: 'Resuelto: después llegó un escaneo.',
  emptyTitle: 'Aún no hay alertas',
  empty: 'Aquí verá las subidas, las bajadas, los retrasos y los cambios.',
  emptyForChild: 'No hay alertas sobre {{child}}.',
  older: 'Ver alertas anteriores',
  olderFailed: 'No se pudieron cargar las alertas anteriores.',
};
