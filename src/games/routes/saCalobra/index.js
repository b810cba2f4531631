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
    { name: 'Rock gap', distanceM: 3400, latitude: 39.844, longitude: 2.804 },
    { name: 'Nus de sa Corbata', distanceM: 9500, latitude: 39.832, longitude: 2.816 },
    { name: 'Coll dels Reis', distanceM: 10000, latitude: 39.828, longitude: 2.818 },
  ],
  bends: [
    [1100, 39.844, 2.795],
    [2000, 39.839, 2.799],
    [3000, 39.846, 2.801],
    [4500, 39.835, 2.807],
    [6000, 39.829, 2.803],
    [8000, 39.833, 2.812],
    [8700, 39.83, 2.815],
  ],
  clues: [
    'This road was built by hand in 1932, without a single tunnel.',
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
      distanceM: 3400,
      title: 'The gap',
      text: 'The road squeezes between two rocks, with barely room for a coach. Beyond them you leave the shade behind.',
    },
    {
      distanceM: 5600,
      title: 'Built by hand',
      text: 'Workers moved 31,000 cubic metres of rock without machines, and used it to bank up the road.',
    },
    {
      distanceM: 7800,
      title: 'Parietti’s roads',
      text: 'The engineer Antonio Parietti designed this road. He also built the one to the Formentor lighthouse.',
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
      distanceM: 2600,
      text: 'How many road tunnels are on the climb?',
      answers: ['None', 'Three', 'Seven'],
      correctIndex: 0,
      explanation: 'The design avoids tunnels and follows the shape of the mountain instead.',
    },
    {
      distanceM: 4500,
      text: 'What is the average gradient?',
      answers: ['4%', '11%', '7%'],
      correctIndex: 2,
      explanation: 'The sign at the bottom says 7% for 9.5 km.',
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
      explanation: 'The sign on the Coll dels Reis gives its height as 682 m.',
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
      covers: 'Coordinates and gradients, scaled to the signed height',
    },
    {
      url: 'https://mallorcacycleshuttle.com/da/om/blog/sa-calobra-juvelen-i-mallorcas-cykelkrone',
      covers: 'The building of the road, the loop, the height',
    },
    {
      url: 'https://label-collective.com/es/blogs/voces/picos-la-historia-de-sa-calobra',
      covers: 'Parietti and the Tramuntana',
    },
    {
      url: 'https://viajeshermatours.blogspot.com/2014/07/la-playa-del-torrente-de-pareis-en-by.html',
      covers: 'The gorge and the tie knot',
    },
    {
      url: 'https://www.centauro.net/de/urlaub-reisen-pauschalreise-aktivitaten/spanien/sa-calobra-torent-de-pareis/',
      covers: 'The size of the gorge',
    },
    {
      url: 'http://antoniagonzalez-aula-abierta.blogspot.com.es/2012/06/sa-calobra-y-torrente-de-pareis-traves.html',
      covers: 'The gap',
    },
    {
      url: 'https://www.motiv8personaltraining.co.uk/post/in-cycling-our-roads-are-our-stadiums-winding-alpine-ascents-are-the-theatre-for-the-sport-s-great',
      covers: 'The shade below the gap',
    },
    {
      url: 'https://chickswhoridebikes.shop/blogs/blog/postcard-from-sa-callobra',
      covers: 'The dead end, winter training',
    },
    {
      url: 'https://view.joomag.com/cycling-world-magazine-march-2016/0388253001489059192?page=153',
      covers: 'The sign at the bottom',
    },
    {
      url: 'https://mallorca.teleweb.es/en/036_sa_calobra_en.html',
      covers: 'The rock that was moved',
    },
    {
      url: 'https://caib.es/sites/espaisnaturalsprotegits/ca/monumento_natural_del_torrente_de_pareis-21661/',
      covers: 'The natural monument',
    },
    {
      url: 'http://alcudiapollensa.blogspot.com/2018/02/the-road-to-formentor.html',
      covers: 'The Formentor road',
    },
  ],
});
