export default {
  morning: '{{clock}} AM',
  afternoon: '{{clock}} PM',
  dayPattern: "EEE d 'de' MMM",
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
};
