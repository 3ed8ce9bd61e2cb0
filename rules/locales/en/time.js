export default {
  morning: '{{clock}} AM',
  afternoon: '{{clock}} PM',
  dayPattern: 'EEE, MMM d',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
};
