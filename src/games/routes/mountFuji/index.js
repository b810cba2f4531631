import { createRoute } from '../createRoute';
import { AboveTheClouds, LakeBlossom } from './drawings';

export const mountFuji = createRoute({
  id: 'mount-fuji',
  name: 'Mount Fuji',
  country: 'Japan',
  region: 'Yamanashi',
  summary:
    'The Subaru Line: a long, steady climb through forest to the Fifth Station of the sacred volcano.',
  distanceM: 24000,
  startElevationM: 1061,
  climbM: 1240,
  gradePctByKm: [
    6.6, 6.1, 7.2, 6.5, 5.6, 5.4, 5.0, 4.3, 7.3, 3.5, 5.7, 6.1, 5.0, 6.1, 4.4, 5.6, 4.4, 5.5, 4.6,
    5.5, 4.1, 3.8, 1.1, 4.7,
  ],
  location: { latitude: 35.394, longitude: 138.731 },
  waypoints: [
    { name: 'Race start line', distanceM: 0, latitude: 35.452, longitude: 138.759 },
    { name: 'Jukaidai', distanceM: 10500, latitude: 35.415, longitude: 138.703 },
    { name: 'Third Station', distanceM: 12800, latitude: 35.406, longitude: 138.703 },
    { name: 'Osawa', distanceM: 17200, latitude: 35.373, longitude: 138.693 },
    { name: 'Okuniwa', distanceM: 21500, latitude: 35.388, longitude: 138.706 },
    { name: 'Fifth Station', distanceM: 24000, latitude: 35.394, longitude: 138.731 },
  ],
  bends: [
    [3000, 35.434, 138.738],
    [6500, 35.412, 138.741],
    [12000, 35.406, 138.694],
    [15000, 35.392, 138.69],
    [19000, 35.388, 138.698],
    [20000, 35.381, 138.697],
  ],
  clues: [
    'Thousands of amateurs race up this toll road every June.',
    'The road ends at 2,305 m, far below the summit.',
    'Five lakes lie around the foot of this sacred mountain.',
    'It is a volcano, and last erupted in 1707.',
    'It is the subject of Hokusai’s Thirty-six Views.',
    'It is the highest mountain in Japan.',
  ],
  facts: [
    {
      distanceM: 800,
      title: 'Race day',
      text: 'Every June the road is given to a bike race. It was first held in 2004, and thousands of amateurs take part.',
    },
    {
      distanceM: 5000,
      title: 'Long, but never steep',
      text: 'The race climbs more than 1,200 m in 24 km. It averages just over 5%, and its steepest part is about 8%.',
    },
    {
      distanceM: 10500,
      title: 'The five lakes',
      text: 'Kawaguchi, Yamanaka, Sai, Shoji and Motosu lie around the foot of the mountain.',
    },
    {
      distanceM: 14500,
      title: 'One volcano on another',
      text: 'Today’s cone stands on top of older volcanoes, among them Komitake and Old Fuji.',
    },
    {
      distanceM: 19000,
      title: 'A sacred mountain',
      text: 'Pilgrims and artists have come for centuries. That is why UNESCO listed it in 2013 as a cultural site.',
    },
    {
      distanceM: 23500,
      title: 'The Fifth Station',
      text: 'The road ends at 2,305 m. The summit is almost 1,500 m higher, and the rest of the way is on foot.',
    },
  ],
  questions: [
    {
      distanceM: 2800,
      text: 'How high is Mount Fuji?',
      answers: ['2,776 m', '3,776 m', '4,776 m'],
      correctIndex: 1,
      explanation: 'At 3,776 m it is the highest mountain in Japan.',
    },
    {
      distanceM: 7800,
      text: 'When did its last eruption begin?',
      answers: ['1707', '1868', '1923'],
      correctIndex: 0,
      explanation: 'The Hoei eruption lasted more than two weeks and made a new crater.',
    },
    {
      distanceM: 12500,
      text: 'How many views are in the title of Hokusai’s famous prints?',
      answers: ['12', '24', '36'],
      correctIndex: 2,
      explanation: 'The series is called Thirty-six Views of Mount Fuji.',
    },
    {
      distanceM: 17000,
      text: 'Which city, 100 km away, can see the mountain on a clear day?',
      answers: ['Tokyo', 'Osaka', 'Sapporo'],
      correctIndex: 0,
      explanation: 'The mountain stands south-west of the capital.',
    },
    {
      distanceM: 21500,
      text: 'Who is said to have climbed it first, in 663?',
      answers: ['An emperor', 'A monk', 'A samurai'],
      correctIndex: 1,
      explanation: 'The first recorded ascent was made by a monk.',
    },
  ],
  pictures: [
    {
      distanceM: 0,
      caption: 'The mountain from the lakes, in spring',
      description:
        'A snow-capped cone is mirrored in a lake, framed by cherry blossom and a red pagoda.',
      drawing: LakeBlossom,
    },
    {
      distanceM: 17200,
      caption: 'Above the clouds, near the Fifth Station',
      description:
        'A road above the clouds leads past golden larches and a red gate, under a volcano lit by the sunrise.',
      drawing: AboveTheClouds,
    },
  ],
  sources: [
    {
      url: 'https://github.com/YuujiKamura/fujihc-trainer',
      covers: 'Coordinates, gradients and the distances to the waypoints',
    },
    {
      url: 'https://geopottering.com/japan/2015subaruline/',
      covers: 'The heights of the waypoints, and the toll',
    },
    {
      url: 'https://parknavi.info/fujisubaruline/subaruline.html',
      covers: 'The distances between the viewpoints',
    },
    {
      url: 'http://tri-japan.blogspot.com/2010/06/7th-fuji-hill-climb.html',
      covers: 'The race’s size and gradients',
    },
    {
      url: 'https://hughesjapan.blogspot.com/2010/06/mt-fuji-bicycle-hill-climb-liams-hurdle.html',
      covers: 'The start line',
    },
    {
      url: 'http://cyclingiq.com/2012/03/16/because-its-there-mt-fuji-hillclimb/',
      covers: 'The first race, and the end of the road',
    },
    {
      url: 'https://www.championsladder.com/volcanoes/mount-fuji/',
      covers: 'The height, Tokyo and the first ascent',
    },
    {
      url: 'http://www.planettokyo.com/japan/mount-fuji/about-mount-fuji/',
      covers: 'The lakes and Hokusai',
    },
    {
      url: 'https://calendarz.com/es/amp/on-this-day/july/31/mount-fuji',
      covers: 'The UNESCO listing',
    },
    {
      url: 'https://tourism76.blogspot.com/2009/05/mount-fuji-japan-travel-tourism-world.html',
      covers: 'The older volcanoes and the Hoei eruption',
    },
  ],
});
