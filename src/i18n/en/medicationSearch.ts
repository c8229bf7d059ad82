export const medicationSearch = {
  title: 'Which medication?',
  name: 'Name or brand',
  addCustom: 'Add “{{name}}”',
  class: 'Class',
  chooseClass: 'Choose a class',
  classHint:
    'The class decides how days of use are counted. Check the leaflet or ask a pharmacist.',
  confirmCustom: 'Add this medication',
};
