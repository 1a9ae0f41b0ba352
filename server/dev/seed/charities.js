import kebabCase from 'lodash-es/kebabCase.js';

// Invented charities: name, city, postalCode.
const CHARITIES = [
  ['Alder Row Food Bank', 'New York', '10003'],
  ['Mossy Paws Rescue', 'Brooklyn', '11211'],
  ['Brightpage Readers', 'New York', '10027'],
  ['Larkin Creek Trust', 'Staten Island', '10301'],
  ['Open Chord Youth Music', 'Bronx', '10451'],
  ['Lanternway Shelter', 'New York', '10002'],
  ['Second Stoop Housing Fund', 'Brooklyn', '11216'],
  ['Tidepool Science Club', 'Brooklyn', '11224'],
  ['Warm Thread Coat Drive', 'Astoria', '11102'],
  ['Casa Mariposa Azul', 'Jackson Heights', '11372'],
  ['Rooftop Acre Gardens', 'Long Island City', '11101'],
  ['Elderbridge Visitors', 'New York', '10025'],
  ['First Whistle Youth Sports', 'Bronx', '10458'],
  ['Quillhaven Legal Aid', 'New York', '10013'],
  ['Little Ferry Diaper Bank', 'Jamaica', '11432'],
  ['Steady Hand Recovery', 'New York', '10009'],
  ['Brushfire Mural Project', 'Brooklyn', '11237'],
  ['Oysterlight Harbor Keepers', 'New York', '10004'],
  ['Newleaf Refugee Welcome', 'Flushing', '11354'],
  ['Homeport Veterans Table', 'Staten Island', '10304'],
  ['Pedal Forward Bike Library', 'Brooklyn', '11215'],
  ['Fundación Río Claro', 'New York', '10033'],
  ['Nightowl Free Clinic', 'Bronx', '10455'],
  ['Codefinch Girls', 'New York', '10011'],
  ['Greenroom Community Theater', 'Forest Hills', '11375'],
];

export const DEMO_CHARITIES = CHARITIES.map(
  ([name, city, postalCode], index) => ({
    name,
    city,
    postalCode,
    state: 'NY',
    // The IRS assigns no number with the prefix 00.
    taxId: `00${7310001 + index}`,
    contactEmail: `treasurer@${kebabCase(name)}.example`,
  }),
);
