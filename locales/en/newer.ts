export const newer = {
  title: 'Needs a newer Rowlark',
  properties_one: '{{names}} is left out here. Its values are kept.',
  properties_other: '{{names}} are left out here. Their values are kept.',
  objects_one: '{{count, number}} object is left out here, and is kept.',
  objects_other: '{{count, number}} objects are left out here, and are kept.',
  classes_one: '{{count, number}} class is left out here, and is kept.',
  classes_other: '{{count, number}} classes are left out here, and are kept.',
  view: 'This view cannot be shown or changed. A standard view of all objects stands in for it.',
  feed: 'This class’s feed is kept, and can be used here once you update the app.',
  backup: 'A backup made here leaves out the parts of {{names}} that this version cannot read.',
  plan: 'Your plan is not among these. Update the app before you change it.',
  server: 'Update the app to sync again. Your changes are safe on this device until then.',
};
