export const format = {
  dateTime: '{{date}} à {{time}}',
  dateRange: 'Du {{startDate}} au {{endDate}}',
  minutes: '{{minutes}}\u00a0min',
  hours: '{{hours}}\u00a0h',
  hoursMinutes: '{{hours}}\u00a0h {{minutes}}\u00a0min',
  percent: '{{value}}\u00a0%',
  labelValue: '{{label}}\u00a0: {{value}}',
};
