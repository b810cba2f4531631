import { createRoute } from '../createRoute';
import { SentinelBay, SunsetCliffs } from './drawings';

export const chapmansPeak = createRoute({
  id: 'chapmans-peak',
  name: 'Chapman’s Peak Drive',
  country: 'South Africa',
  region: 'Western Cape',
  summary: 'From Hout Bay up to the lookout and back, on a ledge in the cliffs above the Atlantic.',
  distanceM: 9900,
  startElevationM: 19,
  climbM: 130,
  gradePctByKm: [4.2, 2.1, 1.7, 3.1, 2.2, -2.6, -2.8, -1.7, -2.2, -4.3],
  location: { latitude: -34.087, longitude: 18.361 },
  waypoints: [
    { name: 'Hout Bay', distanceM: 0, latitude: -34.049, longitude: 18.362 },
    { name: 'East Fort', distanceM: 850, latitude: -34.056, longitude: 18.365 },
    { name: 'Toll plaza', distanceM: 2200, latitude: -34.063, longitude: 18.372 },
    { name: 'Lookout', distanceM: 4950, latitude: -34.078, longitude: 18.357 },
    { name: 'Hout Bay finish', distanceM: 9900, latitude: -34.049, longitude: 18.362 },
  ],
  bends: [
    [3500, -34.072, 18.368],
    [4300, -34.078, 18.364],
    [5600, -34.078, 18.364],
    [6400, -34.072, 18.368],
    [7700, -34.063, 18.372],
    [9050, -34.056, 18.365],
  ],
  clues: [
    'Convicts carved this road out of the cliffs between 1915 and 1922.',
    'It has 114 bends in about 9 km. Cars pay a toll, and cyclists do not.',
    'A bronze leopard watches over one end of it.',
    'It runs above the Atlantic, in the southern hemisphere.',
    'The world’s largest timed bike race comes this way every March.',
    'Riders in Cape Town call it Chappies.',
  ],
  facts: [
    {
      distanceM: 400,
      title: 'The leopard',
      text: 'A bronze leopard has sat beside the bay since 1963. It recalls the wildlife that once lived in the forests here.',
    },
    {
      distanceM: 2000,
      title: 'A sailor’s name',
      text: 'In 1607 an English ship lay becalmed in the bay. John Chapman was sent ashore for provisions, and his name stayed.',
    },
    {
      distanceM: 3700,
      title: 'Seven years of work',
      text: 'Convicts carved the road out of the mountain face. It opened on 6 May 1922.',
    },
    {
      distanceM: 4950,
      title: 'The lookout',
      text: 'From the top of the road you look back over Hout Bay to the peak called the Sentinel.',
    },
    {
      distanceM: 7000,
      title: 'Nets and roofs',
      text: 'Rockfalls closed the road in 2000. It now has catch nets, a half tunnel, and concrete roofs over the traffic.',
    },
    {
      distanceM: 9300,
      title: 'The Cycle Tour',
      text: 'The road is part of the 109 km Cape Town Cycle Tour. With about 35,000 riders, it is the world’s largest timed bike race.',
    },
  ],
  questions: [
    {
      distanceM: 1200,
      text: 'Which ocean is below you?',
      answers: ['The Indian', 'The Atlantic', 'The Pacific'],
      correctIndex: 1,
      explanation: 'The road follows the Atlantic side of the Cape Peninsula.',
    },
    {
      distanceM: 2900,
      text: 'How many bends does the drive have?',
      answers: ['41', '76', '114'],
      correctIndex: 2,
      explanation: 'There are 114 of them in about 9 km.',
    },
    {
      distanceM: 4300,
      text: 'What toll do cyclists pay?',
      answers: ['Nothing', 'Half the car toll', 'The same as cars'],
      correctIndex: 0,
      explanation: 'It is a toll road, but cyclists ride it for free.',
    },
    {
      distanceM: 6200,
      text: 'Which rock is the road built on?',
      answers: ['Chalk', 'Granite', 'Basalt'],
      correctIndex: 1,
      explanation: 'The road rests on solid granite, and was cut into the softer layers above it.',
    },
    {
      distanceM: 8200,
      text: 'Which running race also uses the road?',
      answers: ['Two Oceans', 'Comrades', 'Marathon des Sables'],
      correctIndex: 0,
      explanation: 'The Two Oceans is an ultramarathon of 56 km.',
    },
  ],
  pictures: [
    {
      distanceM: 0,
      caption: 'Hout Bay and the Sentinel',
      description:
        'A coast road lined with proteas runs above a turquoise bay, opposite a peak shaped like a shark’s fin.',
      drawing: SentinelBay,
    },
    {
      distanceM: 5800,
      caption: 'The road beyond the lookout, at sunset',
      description:
        'A road curves under a concrete roof in orange cliffs, as the sun sets over the ocean.',
      drawing: SunsetCliffs,
    },
  ],
  sources: [
    {
      url: 'https://github.com/jurekopac26-beep/dirkaska-igra',
      covers: 'Coordinates, gradients and OpenStreetMap waypoints (js/tracks/chapman.js)',
    },
    {
      url: 'https://www.cyclingcapetown.com/climbs/chapmans-peak-drive-chappies',
      covers: 'The names, the toll, and the length and rise of the climb',
    },
    {
      url: 'https://fencelesstravel.com/destinations/chapmans-peak-drive/',
      covers: 'The position of the peak',
    },
    {
      url: 'https://www.khplant.co.za/blog/chapmans-peak-drive-history-road-engineering-feats/',
      covers: 'The building of the road, its bends and its rock',
    },
    {
      url: 'https://www.gerbera.org/landscaping-magazine/landscape-sa-index/july-august-2005/chapman-peak-drive/',
      covers: 'The closure, the catch fences and the half tunnel',
    },
    {
      url: 'http://turtlesa.com/ChapmansPeak.html',
      covers: 'The concrete roofs, and the distance to the fort',
    },
    {
      url: 'https://online.anyflip.com/saqwz/scwz/files/basic-html/page156.html',
      covers: 'The height of the lookout',
    },
    {
      url: 'http://www.capetown.travel/blog/entry/peak-a-boo-a-photo-essay',
      covers: 'The view and the Sentinel',
    },
    {
      url: 'https://holidaytravel.cc/Article/travelguides/africa/southafrica/201602/6055.html',
      covers: 'The leopard',
    },
    {
      url: 'https://www.wheretostay.co.za/topic/6240-cape-town-cycle-tour',
      covers: 'The length, size and date of the Cycle Tour',
    },
    {
      url: 'https://insideguide.co.za/cape-town/chapmans-peak/',
      covers: 'The two races on the road',
    },
    {
      url: 'https://iolnewsletters.co.za/capetimes/news?page=1',
      covers: 'The length of the Two Oceans',
    },
  ],
});
