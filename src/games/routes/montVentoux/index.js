import { createRoute } from '../createRoute';
import { BareSummit, LavenderFields } from './drawings';

export const montVentoux = createRoute({
  id: 'mont-ventoux',
  name: 'Mont Ventoux',
  country: 'France',
  region: 'Provence',
  summary: 'From the vineyards of Bédoin, through a steep forest, to a summit of bare white stone.',
  distanceM: 21000,
  startElevationM: 311,
  climbM: 1580,
  gradePctByKm: [
    2.1, 3.2, 2.5, 5.9, 5.8, 9.2, 10.9, 9.2, 10, 8.5, 10, 10, 8.8, 8.7, 7, 6.4, 6.7, 7.3, 7.1, 8.6,
    10.1,
  ],
  location: { latitude: 44.174, longitude: 5.279 },
  waypoints: [
    { name: 'Bédoin', distanceM: 0, latitude: 44.125, longitude: 5.181 },
    { name: 'Saint-Estève', distanceM: 5500, latitude: 44.114, longitude: 5.24 },
    { name: 'Chalet Reynard', distanceM: 14900, latitude: 44.152, longitude: 5.318 },
    { name: 'Simpson memorial', distanceM: 19800, latitude: 44.17, longitude: 5.286 },
    { name: 'Summit', distanceM: 21000, latitude: 44.174, longitude: 5.279 },
  ],
  bends: [
    [4800, 44.111, 5.234],
    [7000, 44.123, 5.25],
    [10000, 44.128, 5.284],
    [13000, 44.139, 5.315],
  ],
  clues: [
    'A poet climbed this mountain in 1336, and wrote about it.',
    'Three roads lead to the top, and a club admits those who ride all three in a day.',
    'Vineyards and lavender grow at its foot.',
    'Its limestone top is so bare that it looks snowy all year.',
    'The mistral sweeps its summit, where a gust once reached 320 km/h.',
    'The Tour de France knows it as the Giant of Provence.',
  ],
  facts: [
    {
      distanceM: 800,
      title: 'The Giant of Provence',
      text: 'The mountain stands alone above the Rhône valley. You can see its summit, about 1,910 m high, from the very start.',
    },
    {
      distanceM: 5500,
      title: 'Into the forest',
      text: 'The easy part ends at Saint-Estève. Under the trees the road stays near 9 or 10% for kilometre after kilometre.',
    },
    {
      distanceM: 9500,
      title: 'A poet’s climb',
      text: 'The Italian poet Petrarch wrote that he walked up with his brother on 26 April 1336. He may have made the story up.',
    },
    {
      distanceM: 14900,
      title: 'Chalet Reynard',
      text: 'This former refuge is now a restaurant. The trees end here, and the last 6 km are open to sun and wind.',
    },
    {
      distanceM: 19800,
      title: 'Tom Simpson',
      text: 'The British rider collapsed here in the Tour de France on 13 July 1967, and died that day. A memorial stands by the road.',
    },
    {
      distanceM: 20700,
      title: 'The summit',
      text: 'A weather station was built on top in 1882. Today the landmark is a telecommunications tower, 50 m tall.',
    },
  ],
  questions: [
    {
      distanceM: 3000,
      text: 'When did the Tour de France first climb the Ventoux?',
      answers: ['1910', '1951', '1972'],
      correctIndex: 1,
      explanation:
        'The race first came in 1951. Its first finish on top was a time trial in 1958, won by Charly Gaul.',
    },
    {
      distanceM: 7500,
      text: 'How many climbs in one day make you a “Cinglé” of the Ventoux?',
      answers: ['Three', 'Five', 'Ten'],
      correctIndex: 0,
      explanation: 'The club asks for one each from Bédoin, Malaucène and Sault.',
    },
    {
      distanceM: 12000,
      text: 'What did Chris Froome do here in the 2016 Tour?',
      answers: ['Took a wrong turn', 'Rode a tandem', 'Ran without a bike'],
      correctIndex: 2,
      explanation:
        'A crash with a motorbike broke his bike, and the crowd held up his team car. So he ran.',
    },
    {
      distanceM: 16500,
      text: 'What makes the summit white in summer?',
      answers: ['Limestone', 'Snow', 'Salt'],
      correctIndex: 0,
      explanation: 'The top is bare limestone, which looks like snow from far away.',
    },
    {
      distanceM: 18300,
      text: 'Which wind is the mountain known for?',
      answers: ['The sirocco', 'The mistral', 'The bora'],
      correctIndex: 1,
      explanation: 'The mistral blows down the Rhône valley, and high winds often close the road.',
    },
  ],
  pictures: [
    {
      distanceM: 0,
      caption: 'The mountain from the fields below',
      description:
        'A rider passes lavender rows and cypresses, heading for a lone mountain with a white top.',
      drawing: LavenderFields,
    },
    {
      distanceM: 15500,
      caption: 'The last kilometres to the summit tower',
      description:
        'A road lined with striped poles crosses bare white stone to a tower with a red and white mast.',
      drawing: BareSummit,
    },
  ],
  sources: [
    {
      url: 'https://github.com/glandais/gpx2web',
      covers: 'Coordinates and gradients (ventoux.gpx)',
    },
    {
      url: 'https://github.com/Sacha7766/velo-reims',
      covers: 'OpenStreetMap positions of the waypoints (public/osm)',
    },
    {
      url: 'https://en.outver.net/post/mont-ventoux-three-times-up-the-same-mountain',
      covers: 'The height, the summit buildings and the club',
    },
    {
      url: 'https://podia.cc/mont-ventoux-ride/',
      covers: 'The club’s three roads, the vineyards and the forest',
    },
    { url: 'https://lemasdelabeaume.fr/?p=1275', covers: 'The lavender' },
    {
      url: 'https://flic.kr/photos/studiodobs/35435066163/in/album-72157632804911142',
      covers: 'Petrarch, the limestone, the Rhône valley and the wind',
    },
    {
      url: 'https://theexplorers.com/photo/un-marqueur-meteorologique/fr',
      covers: 'The mistral and the wind record',
    },
    {
      url: 'https://roadbikekit.com/mountains/mont-ventoux-2013.html',
      covers: 'The view from the start, Chalet Reynard, Froome',
    },
    {
      url: 'https://ridevelo.cc/blog/2016/7/13/mont-ventoux-the-giant-of-provence',
      covers: 'Simpson, and the last 6 km',
    },
    {
      url: 'https://www.cyclingnews.com/features/tour-de-france-gallery-mont-ventoux/',
      covers: 'The Tours of 1951 and 1958',
    },
  ],
});
