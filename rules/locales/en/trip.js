export default {
  title: 'Trip details',
  gone: 'This ride is no longer on the schedule.',
  routeStarts: 'Route starts',
  routeEnds: 'Route ends',
  atStop: { pickup: 'Scheduled pickup', dropoff: 'Scheduled drop-off' },
  driver: 'Driver',
  aide: 'Aide',
  photo: 'Photo of {{name}}',
  timeline: 'Timeline',
  noEvents: 'Nothing has been reported for this ride.',
  timelineFailed: "The timeline couldn't be updated, so it may be incomplete.",
};
