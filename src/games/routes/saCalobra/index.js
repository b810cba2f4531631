import { createRoute } from '../createRoute';
import { RockGap, TieKnot } from './drawings';

export const saCalobra = createRoute({
  id: 'sa-calobra',
  name: 'Sa Calobra',
  country: 'Spain',
  region: 'Mallorca',
  summary: 'From a cove at the end of the road, through limestone hairpins, to the Coll dels Reis.',
  distanceM: 10000,
  startElevationM: 10,
  climbM: 670,
  gradePctByKm: [4.7, 6.8, 5.6, 7.8, 6.3, 7.7, 6.0, 7.1, 8.0, 7.2],
  location: { latitude: 39.832, longitude: 2.816 },
  waypoints: [
    { name: 'Port de Sa Calobra', distanceM: 0, latitude: 39.851, longitude: 2.799 },
    { name: 'Rock gap', distanceM: 2500, latitude: 39.843, longitude: 2.799 },
    { name: 'Nus de sa Corbata', distanceM: 9500, latitude: 39.832, longitude: 2.816 },
    { name: 'Coll dels Reis', distanceM: 10000, latitude: 39.828, longitude: 2.818 },
  ],
  bends: [
    [1100, 39.844, 2.795],
    [2000, 39.839, 2.799],
    [3000, 39.846, 2.801],
    [3400, 39.844, 2.804],
    [4500, 39.835, 2.807],
    [6000, 39.829, 2.803],
    [8000, 39.833, 2.812],
    [8700, 39.83, 2.815],
  ],
  clues: [
    'This road was built by hand, and finished in the 1930s.',
    'It is a dead end: you must ride down it before you can climb it.',
    'It starts at the sea, beside the mouth of a limestone gorge.',
    'One bend turns 270 degrees and passes under itself.',
    'Professional teams train on this Mediterranean island in winter.',
    'It is the most famous climb in Mallorca.',
  ],
  facts: [
    {
      distanceM: 400,
      title: 'The end of the road',
      text: 'No other road reaches this cove. Every rider who starts the climb has just come down it, or arrived by boat.',
    },
    {
      distanceM: 1800,
      title: 'Torrent de Pareis',
      text: 'The gorge behind the port is about 3 km long, and its walls rise 200 m. It has been a natural monument since 2003.',
    },
    {
      distanceM: 2500,
      title: 'The gap',
      text: 'The road squeezes between two rocks, with barely room for a coach. Soon after it you leave the trees behind.',
    },
    {
      distanceM: 5600,
      title: 'Built by hand',
      text: 'Workers moved 31,000 cubic metres of rock without machines, and used it to bank up the road.',
    },
    {
      distanceM: 7800,
      title: 'Parietti’s roads',
      text: 'The engineer Antonio Parietti designed this road. He also built the one from Port de Pollença to Formentor.',
    },
    {
      distanceM: 9500,
      title: 'The tie knot',
      text: 'At the Nus de sa Corbata the road turns through 270 degrees and crosses itself. The top is just ahead.',
    },
  ],
  questions: [
    {
      distanceM: 1100,
      text: 'Which mountain range are you climbing into?',
      answers: ['Sierra Nevada', 'Tramuntana', 'Picos de Europa'],
      correctIndex: 1,
      explanation: 'The Serra de Tramuntana runs along Mallorca’s north-west coast.',
    },
    {
      distanceM: 3400,
      text: 'When was the road finished?',
      answers: ['The 1930s', 'The 1960s', 'The 1990s'],
      correctIndex: 0,
      explanation: 'It dates from the 1930s, and follows the shape of the mountain bend by bend.',
    },
    {
      distanceM: 4500,
      text: 'What is the average gradient?',
      answers: ['4%', '11%', '7%'],
      correctIndex: 2,
      explanation: 'The road climbs at about 7% for 10 km.',
    },
    {
      distanceM: 6700,
      text: 'Which piece of clothing gives the last loop its name?',
      answers: ['A belt', 'A tie', 'A scarf'],
      correctIndex: 1,
      explanation: 'Nus de sa Corbata means the knot of the tie.',
    },
    {
      distanceM: 8700,
      text: 'What is the pass at the top called?',
      answers: ['Coll dels Reis', 'Coll de Femenia', 'Coll de sa Batalla'],
      correctIndex: 0,
      explanation: 'The road tops out at the Coll dels Reis, which maps put at 682 m.',
    },
  ],
  pictures: [
    {
      distanceM: 0,
      caption: 'The gap between the rocks',
      description: 'A narrow road passes between two leaning rock walls, with the sea beyond.',
      drawing: RockGap,
    },
    {
      distanceM: 6000,
      caption: 'The Nus de sa Corbata',
      description:
        'A road loops under its own stone bridge, among pale limestone peaks high above the sea.',
      drawing: TieKnot,
    },
  ],
  sources: [
    {
      url: 'https://github.com/iridemallorca/I-RIDE-MALLORCA',
      covers: 'Coordinates and gradients, scaled to the mapped height of the pass',
    },
    {
      url: 'https://github.com/Sacha7766/velo-reims',
      covers: 'OpenStreetMap positions of the waypoints (public/osm)',
    },
    {
      url: 'https://en.wikipedia.org/wiki/Sa_Calobra',
      covers: 'Parietti, the tie knot and the height of the pass',
    },
    {
      url: 'http://www.totnmallorca.com/totn-editorial/2017/5/19/mallorcas-best-road-in-the-world',
      covers: 'The building of the road, and the Formentor road',
    },
    {
      url: 'https://verpueblos.com/baleares/mallorca/escorca/foto/907547',
      covers: 'The work without machines, and the width of the gap',
    },
    {
      url: 'https://www.mallorcateva.com/sa-calobra',
      covers: 'How the road follows the mountain and reuses its rock',
    },
    {
      url: 'https://www.1001puertos.com/search?by-date=false&max-results=7&reverse-paginate=true&start=14&updated-max=2019-05-09T22%3A47%3A00%2B02%3A00',
      covers: 'The length, the gradient, and where the trees end',
    },
    {
      url: 'http://www.hiperbolic.es/respectem-el-nostre-medi-ambient/els-espais-naturals-protegits-de-les-illes-balears-6-eltorrent-de-pareis.html',
      covers: 'The size and rock of the gorge',
    },
    {
      url: 'http://illesbalears.travel/recurs-turistic/ca/mallorca/monument-natural-torrent-de-pareis',
      covers: 'The natural monument',
    },
    { url: 'http://inrng.com/2014/05/roads-to-ride-sa-calobra/', covers: 'The dead end' },
    {
      url: 'https://teamblotto.com/2015/10/12/team-blotto-mallorcan-training-camp/',
      covers: 'The Tramuntana and the loop',
    },
    {
      url: 'https://chickswhoridebikes.shop/blogs/blog/postcard-from-sa-callobra',
      covers: 'Winter training',
    },
    {
      url: 'http://fitafter50.co.uk/articles/sacalobra-king-of-the-mountain',
      covers: 'The climb’s fame',
    },
  ],
});
