import { createRoute } from '../createRoute';
import { PhantomShip, WizardIsland } from './drawings';

export const craterLake = createRoute({
  id: 'crater-lake',
  name: 'Crater Lake Rim Drive',
  country: 'United States',
  region: 'Oregon',
  summary: 'A rolling loop around the rim of a collapsed volcano, high above deep blue water.',
  distanceM: 51000,
  startElevationM: 2155,
  climbM: 1000,
  gradePctByKm: [
    -0.8, 2.7, 1.2, 2.9, 6.1, 4.6, 0.5, -5.9, -4.5, 2.2, 1.4, -4.8, -5.2, -2.6, -3.9, -3.4, 4.0,
    0.9, -4.6, -0.3, -1.3, 6.0, 5.9, 5.6, 4.3, 6.3, 1.7, -4.3, -4.0, -0.7, -6.5, -6.4, -6.5, 2.4,
    5.6, 5.4, 5.2, -2.9, -5.4, -5.3, -6.6, -3.2, 3.1, 1.1, -6.6, -3.7, 4.9, 6.3, 5.8, 2.4, 1.5,
  ],
  location: { latitude: 42.94, longitude: -122.1 },
  waypoints: [
    { name: 'Rim Village', distanceM: 0, latitude: 42.913, longitude: -122.15 },
    { name: 'Watchman Overlook', distanceM: 5800, latitude: 42.946, longitude: -122.169 },
    { name: 'North Junction', distanceM: 9100, latitude: 42.965, longitude: -122.153 },
    { name: 'Cleetwood Cove', distanceM: 16500, latitude: 42.98, longitude: -122.084 },
    { name: 'Cloudcap junction', distanceM: 27400, latitude: 42.929, longitude: -122.036 },
    { name: 'Phantom Ship Overlook', distanceM: 33400, latitude: 42.911, longitude: -122.073 },
    { name: 'Park headquarters', distanceM: 46800, latitude: 42.899, longitude: -122.133 },
    { name: 'Rim Village finish', distanceM: 51000, latitude: 42.912, longitude: -122.149 },
  ],
  bends: [
    [2000, 42.923, -122.166],
    [4000, 42.939, -122.173],
    [12000, 42.982, -122.132],
    [18000, 42.977, -122.068],
    [22000, 42.955, -122.046],
    [30000, 42.921, -122.059],
    [32000, 42.909, -122.062],
    [37000, 42.885, -122.079],
    [40000, 42.897, -122.1],
    [42000, 42.881, -122.102],
    [44500, 42.881, -122.125],
  ],
  clues: [
    'This loop runs round a mountain that is no longer there.',
    'The water beside it comes only from rain and snow.',
    'An old tree trunk has floated upright here for over a century.',
    'You pass a Wizard and a Phantom Ship, both of them islands.',
    'The water is 592 m deep, the deepest in the United States.',
    'It is the only national park in Oregon.',
  ],
  facts: [
    {
      distanceM: 1500,
      title: 'A mountain fell in',
      text: 'About 7,700 years ago Mount Mazama, some 3,700 m high, erupted and collapsed. You are riding round the hole that it left.',
    },
    {
      distanceM: 5800,
      title: 'Wizard Island',
      text: 'The island below is a cinder cone, a small volcano inside the large one. It rises about 230 m from the water.',
    },
    {
      distanceM: 16500,
      title: 'The only way down',
      text: 'The steep trail to Cleetwood Cove is the only one that leads from the rim to the shore.',
    },
    {
      distanceM: 25000,
      title: 'Rain and snow',
      text: 'No river feeds the lake. It is filled by rain and melting snow alone, and is famous for its clear blue water.',
    },
    {
      distanceM: 33400,
      title: 'Phantom Ship',
      text: 'This island rises about 50 m from the water. At 400,000 years old, it is the oldest exposed rock in the caldera.',
    },
    {
      distanceM: 46800,
      title: 'A park since 1902',
      text: 'The national park was founded in 1902, and is the only one in Oregon. One last climb leads back to Rim Village.',
    },
  ],
  questions: [
    {
      distanceM: 3500,
      text: 'How deep is Crater Lake?',
      answers: ['192 m', '592 m', '1,192 m'],
      correctIndex: 1,
      explanation: 'At 592 m it is the deepest lake in the United States.',
    },
    {
      distanceM: 11000,
      text: 'Which mountain range are you in?',
      answers: ['The Rockies', 'The Appalachians', 'The Cascades'],
      correctIndex: 2,
      explanation: 'The lake lies in the Cascade Range of southern Oregon.',
    },
    {
      distanceM: 20500,
      text: 'Who is the Old Man of the Lake?',
      answers: ['A floating tree', 'A park ranger', 'A giant trout'],
      correctIndex: 0,
      explanation: 'This hemlock trunk has drifted upright for more than a century.',
    },
    {
      distanceM: 29500,
      text: 'How wide is the lake?',
      answers: ['3 km', '10 km', '25 km'],
      correctIndex: 1,
      explanation: 'At its widest it is almost 10 km across.',
    },
    {
      distanceM: 40000,
      text: 'Who gave Mount Mazama its name?',
      answers: ['A president', 'A gold miner', 'A climbing club'],
      correctIndex: 2,
      explanation: 'A climbing club from Portland named the volcano after itself.',
    },
  ],
  pictures: [
    {
      distanceM: 0,
      caption: 'Wizard Island from the west rim',
      description:
        'A wooded volcanic cone stands in a deep blue lake, ringed by cliffs and tall conifers.',
      drawing: WizardIsland,
    },
    {
      distanceM: 30000,
      caption: 'Phantom Ship by moonlight',
      description:
        'A rider with a lamp passes a moonlit lake, where an island of rock spires looks like a sailing ship.',
      drawing: PhantomShip,
    },
  ],
  sources: [
    { url: 'https://github.com/cagnulein/qdomyos-zwift', covers: 'Coordinates and gradients' },
    {
      url: 'https://encyclopediahub.com/ar139380',
      covers: 'The eruption, depth, width, range and 1902',
    },
    {
      url: 'https://easyscienceforkids.com/crater-lake/',
      covers: 'The water, the islands and the Old Man of the Lake',
    },
    {
      url: 'https://npshistory.com/publications/crla/rimdrive/index.htm',
      covers: 'The clear blue water',
    },
    {
      url: 'http://www.willhiteweb.com/crater_lake_national_park/sights_093.htm',
      covers: 'Oregon’s only national park',
    },
    {
      url: 'http://kingbirdfeeders.blogspot.com/2011/06/wizard-and-phantom.html',
      covers: 'The cinder cone and its height',
    },
    {
      url: 'https://pubs.usgs.gov/sim/2832/photos/24-Phantom_Ship.html',
      covers: 'The age of Phantom Ship',
    },
    {
      url: 'https://lowellsilverman.wordpress.com/2015/07/20/sights-around-crater-lake/',
      covers: 'The name Mazama',
    },
    {
      url: 'https://www.go-oregon.com/Crater-Lake-National-Park/exploring/',
      covers: 'The site and height of Rim Village',
    },
    {
      url: 'http://wikimapia.org/6501639/The-Watchman-Overlook-Trailhead',
      covers: 'The position of Watchman Overlook',
    },
    {
      url: 'https://parkingfulltimehiking.blogspot.com/2021/10/crater-lake-national-park-cleetwood.html',
      covers: 'Cleetwood Cove, its position and its distance from North Junction',
    },
    {
      url: 'https://www.nationalparked.com/crater-lake/roads/rim-drive-part-1',
      covers: 'The junction at park headquarters, mile 0 of the road log',
    },
    {
      url: 'https://www.nationalparked.com/crater-lake/roads/rim-drive-part-2',
      covers: 'The road log of the east rim, and the oldest rock',
    },
  ],
});
