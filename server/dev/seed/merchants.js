import kebabCase from 'lodash-es/kebabCase.js';
import round from 'lodash-es/round.js';

// Street, lat, lng and merchant count. Each center is far enough inland for its offsets.
const NEIGHBORHOODS = [
  ['East 10th Street, East Village', 40.7298, -73.9868, 8],
  ['Bleecker Street, Greenwich Village', 40.7312, -74.0021, 8],
  ['West 21st Street, Chelsea', 40.7425, -73.9965, 8],
  ['Orchard Street, Lower East Side', 40.7192, -73.9897, 6],
  ['Church Street, Tribeca', 40.7182, -74.0052, 4],
  ['Lexington Avenue, Murray Hill', 40.7472, -73.9793, 4],
  ['Grand Street, Williamsburg', 40.7128, -73.9568, 6],
  ['Court Street, Cobble Hill', 40.6868, -73.9937, 3],
  ['Columbus Avenue, Upper West Side', 40.7852, -73.9757, 1],
  ['Lenox Avenue, Harlem', 40.8088, -73.9448, 1],
  ['30th Avenue, Astoria', 40.7657, -73.9192, 1],
  ['37th Avenue, Jackson Heights', 40.7497, -73.8852, 1],
  ['Sixth Avenue, Park Slope', 40.6605, -73.9905, 1],
  ['Knickerbocker Avenue, Bushwick', 40.6975, -73.915, 1],
  ['Nostrand Avenue, Crown Heights', 40.67, -73.949, 1],
  ['Metropolitan Avenue, Middle Village', 40.7125, -73.882, 1],
  ['Greenpoint Avenue, Sunnyside', 40.739, -73.924, 1],
  ['Austin Street, Forest Hills', 40.7205, -73.8448, 4],
];

const COORDINATE_OFFSETS = [
  [0.0008, -0.0011],
  [-0.0026, 0.0015],
  [0.0029, 0.0027],
  [-0.0018, -0.0036],
  [-0.0002, 0.0046],
  [0.0038, -0.0026],
  [-0.0045, -0.0018],
  [0.0012, -0.0052],
];

const LOCATIONS = NEIGHBORHOODS.flatMap(([street, lat, lng, merchantCount]) =>
  COORDINATE_OFFSETS.slice(0, merchantCount).map(([latOffset, lngOffset]) => ({
    street,
    lat: round(lat + latOffset, 4),
    lng: round(lng + lngOffset, 4),
  })),
);

// Invented businesses: name, category, rateBps.
const MERCHANTS = [
  ['Rye & Wren Bakery', 'food', 300],
  ['Paper Heron Books', 'retail', 250],
  ['Spokewell Cycles', 'services', 200],
  ['Fernlow Pharmacy', 'health', 150],
  ['Okra & Ember', 'food', 400],
  ['Tidemere Market', 'retail', 200],
  ['Café Lumière Bleue', 'food', 350],
  ['Marlowick Cinema', 'other', 300],
  ['Juniper Loft Yoga', 'health', 500],
  ['Thimble & Thorn Tailors', 'services', 250],
  ['Saffron Ladle', 'food', 300],
  ['Bloomsworth Flowers', 'retail', 400],
  ['Little Comet Dumplings', 'food', 200],
  ['Groovehollow Records', 'retail', 300],
  ['Brassvale Barbers', 'services', 350],
  ['Inkmoth Print Studio', 'other', 200],
  ['Harbor Quill Stationers', 'retail', 150],
  ['Olivetta Trattoria', 'food', 250],
  ['Clearwater Lane Optical', 'health', 200],
  ['Sudsberry Laundry', 'services', 100],
  ['Cardamom Court', 'food', 300],
  ['Nailhead & Daughters Hardware', 'retail', 100],
  ['Evenstride Physical Therapy', 'health', 150],
  ['Wagglesby Pet Grooming', 'services', 300],
  ['Kettlefinch Coffee', 'food', 500],
  ['Second Orbit Vintage', 'retail', 350],
  ['Chalkridge Climbing', 'other', 250],
  ['Taquería Luna Verde', 'food', 200],
  ['Pierogi Parlor Zosia', 'food', 300],
  ['Kilnworth Pottery', 'other', 400],
  ['Mossgrove Plants', 'retail', 250],
  ['Brightmolar Dental', 'health', 50],
  ['Curd & Quince', 'food', 200],
  ['Tin Otter Toys', 'retail', 300],
  ['Heelwright Shoe Repair', 'services', 450],
  ['Stillpond Massage', 'health', 300],
  ['Poppywheel Bagels', 'food', 150],
  ['Larkspindle Yarns', 'retail', 200],
  ['Fretwell Music School', 'other', 300],
  ['Giltcorner Framing', 'services', 250],
  ['Hearthstock Pizza', 'food', 350],
  ['Acornby Kids', 'retail', 200],
  ['Two Pines Veterinary', 'health', 100],
  ['Dicewood Game Room', 'other', 400],
  ['Thalassini Grill', 'food', 250],
  ['Figgarden Grocer', 'retail', 150],
  ['Keystrand Locksmiths', 'services', 200],
  ['Ironbell Gym', 'health', 300],
  ['Sweet Odessa’s Kitchen', 'food', 400],
  ['Brimhaven Hats', 'retail', 300],
  ['Crownlark Salon', 'services', 250],
  ['Blue Cornet Jazz Room', 'other', 200],
  ['Momo Summit', 'food', 300],
  ['Silkharbor Fabrics', 'retail', 200],
  ['Fixelton Phone Repair', 'services', 350],
  ['Neemleaf Apothecary', 'health', 250],
  ['Maplemoon Creamery', 'food', 450],
  ['Trailnook Outfitters', 'retail', 150],
  ['Pressley Green Cleaners', 'services', 100],
  ['Pinfall Lanes', 'other', 300],
];

export const DEMO_MERCHANTS = MERCHANTS.map(
  ([name, category, rateBps], index) => {
    const { street, lat, lng } = LOCATIONS[index];
    return {
      externalId: `demo-merchant-${index + 1}`,
      name,
      category,
      rateBps,
      address: `${((index * 37) % 200) + 114} ${street}`,
      lat,
      lng,
      contactEmail: `accounts@${kebabCase(name)}.example`,
    };
  },
);
