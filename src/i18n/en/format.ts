export const format = {
  dateTime: '{{date}}, {{time}}',
  dateRange: '{{startDate}} to {{endDate}}',
  minutes: '{{minutes}}\u00a0min',
  hours: '{{hours}}\u00a0h',
  hoursMinutes: '{{hours}}\u00a0h {{minutes}}\u00a0min',
  percent: '{{value}}%',
  labelValue: '{{label}}: {{value}}',
};
