import {
  Band,
  Bird,
  Cloud,
  Placed,
  RearRider,
  Ridge,
  Road,
  Rock,
  Scatter,
  Shape,
  Strata,
  Stroke,
  Sun,
} from '../drawing';
function Protea(placement) {
  return (
    <Placed {...placement}>
      <Stroke d="M0 0v50" color="#7c3c3c" width={2.5} />
      <Shape
        d="M0 22q-20 2-26-14 18-2 26 14 8-16 26-14-6 16-26 14ZM0 40q-22 2-28-14 20-2 28 14 8-16 28-14-6 16-28 14Z"
        fill="#5c9c6c #1f5448"
      />
      <Shape d="M-13-12q0-18 13-18t13 18L0 0Z" fill="#fff6e6 #ffc9c0" />
      <Shape
        d="M0 4q-20-4-23-24l9 7-2-13 9 13 2-10 5 11 5-11 2 10 9-13-2 13 9-7Q20 0 0 4Z"
        fill="#ff8fa0 #d62c5c"
      />
      <Stroke d="M0 3-12-11M0 3-4-13M0 3 4-13M0 3 12-11" color="#ffd0cc" width={0.7} />
    </Placed>
  );
}

/** The Sentinel across the turquoise water of Hout Bay. */
export function SentinelBay() {
  return (
    <>
      <Band bottom={200} fill="#2f9ad6 #a5dcec #f6f6e0" />
      <Cloud x={440} y={96} scale={1.5} fill="#fff #cfe9f0" />
      <Cloud kind="stratus" x={110} y={80} fill="#fff/0.9 #fff/0.3" />
      <Band top={186} fill="#1667ac #12a5bc #5fe0cc" />
      <Ridge
        points="240,170 300,122 350,92 410,100 460,134 520,150 600,110"
        fill="#9fa8a8 #6c9c8c #7fb08c"
        shade="#5c7c98 #5c7c98/0"
        base={204}
      />
      <Shape d="M130 210h230l-90 22-70 18-40-6Z" fill="#0c5c8c" opacity={0.35} />
      <Rock
        points="124,210 144,186 152,140 164,104 178,100 214,136 262,166 320,180 390,206 260,213"
        fill="#d9b48c #7f9c64 #3f7c5c"
        roughness={1.5}
      />
      <Rock
        points="124,210 144,186 152,140 164,104 178,100 176,140 186,176 172,211"
        fill="#8a6c70 #4a5068"
        roughness={1.5}
      />
      <Stroke
        d="M158 128l34-4M153 146l50-2M150 162l40 1M146 180l36 2"
        color="#5c4c5c"
        opacity={0.4}
        dash="12 3"
      />
      <Scatter
        kind="bush"
        area="200,150 320,184 370,204 190,208"
        count={90}
        sizes={[3, 5]}
        fill="#35684f"
      />
      <Shape d="M370 204q110-10 230 4v24q-60-26-230-26Z" fill="#fff3d0" />
      <Scatter
        kind="stone"
        area="310,190 420,180 560,184 560,200 330,204"
        count={110}
        sizes={[3, 4]}
        fill="#fffaf0"
      />
      <Stroke d="M120 211q70 4 142 3t110-7" color="#fff" width={2} opacity={0.8} />
      <Scatter
        kind="ripple"
        area="0,194 110,194 120,222 480,222 300,360 0,360"
        count={150}
        sizes={[7, 20]}
        fill="#e0fff8"
        opacity={0.5}
      />
      <Shape d="M204 262h30l-5 6h-22ZM212 262v-6h9v6ZM216 256v-8h1v8Z" fill="#fff #e8503c" />
      <Rock
        points="30,410 96,356 176,324 290,276 410,246 430,260 100,410"
        fill="#b5f6e6"
        opacity={0.6}
        roughness={4}
      />
      <Rock
        points="52,410 110,358 184,331 296,282 416,252 430,260 100,410"
        fill="#fff"
        roughness={3.5}
      />
      <Rock
        points="70,410 120,362 190,338 300,288 420,256 490,230 540,160 570,90 610,60 610,410"
        fill="#e0a068 #a89454 #4a6c44"
        roughness={3}
      />
      <Rock
        points="490,230 540,160 570,90 610,60 610,250 550,262"
        fill="#d9844c #8a5444"
        roughness={3}
      />
      <Strata
        ledges={[
          '570,100 610,90',
          '556,126 610,120',
          '544,158 610,146',
          '528,186 610,182',
          '508,216 610,214',
        ]}
        light="#ffd9a0"
        shade="#5c3038"
      />
      <Scatter
        kind="stone"
        area="80,404 126,362 300,290 420,258 300,310 160,390"
        count={230}
        sizes={[7, 17]}
        fill="#8a7470"
        light="#f0d6b4"
      />
      <Road
        points="290,440,240 320,368,140 400,318,84 456,286,48 452,264,28 478,246,16 496,238,10"
        fill="#8a8ca0 #474c68"
        edge="#f9d77c"
        marking="#fff"
      />
      <Scatter
        kind="bush"
        area="510,262 600,250 600,404 450,404 500,320"
        count={90}
        sizes={[11, 26]}
        fill="#27543f"
        light="#6c9c4c"
      />
      <Protea x={496} y={346} scale={1.05} angle={-10} />
      <Protea x={556} y={330} scale={1.35} angle={8} />
      <RearRider x={330} y={346} scale={1.5} jersey="#ff5a3c" />
      <Bird x={250} y={84} color="#fff" />
      <Bird x={276} y={70} scale={0.6} color="#fff" />
    </>
  );
}

/** The road cut into sandstone cliffs, at sunset over the Atlantic. */
export function SunsetCliffs() {
  return (
    <>
      <Band bottom={200} fill="#4a2f78 #d9567c #ff9a54 #ffd678" />
      <Sun x={462} y={170} radius={22} color="#fff6cc" glow="#ffe08a" />
      <Cloud kind="stratus" x={470} y={92} scale={1.3} fill="#c9508a #ffb478" />
      <Cloud kind="stratus" x={560} y={140} scale={0.8} fill="#f07c74 #ffd08a" />
      <Band top={196} fill="#f09a6c #74488a #1f2c66" />
      <Scatter
        kind="ripple"
        area="440,199 484,199 540,380 400,380"
        count={190}
        sizes={[8, 24]}
        fill="#ffe08a #ff8a5c"
      />
      <Scatter
        kind="ripple"
        area="340,204 600,204 600,400 300,400"
        count={70}
        sizes={[10, 26]}
        fill="#3f3478"
        opacity={0.5}
      />
      <Ridge points="260,150 330,164 370,186 420,198" fill="#b5608a #d97c84" base={199} />
      <Rock
        points="160,30 226,52 262,96 306,128 330,176 356,190 372,226 392,246 200,270"
        fill="#f08c54 #b5505c #5c3468"
        roughness={2.5}
      />
      <Strata
        ledges={[
          '210,76 246,82',
          '226,104 274,110',
          '236,130 304,136',
          '240,156 316,160',
          '250,222 364,216',
        ]}
        light="#ffb478"
        shade="#6c2c58"
      />
      <Stroke d="M240 204q60-2 108-14" color="#ffe0b0" width={2.5} />
      <Scatter
        kind="ripple"
        area="310,252 400,242 410,250 320,266"
        count={40}
        sizes={[8, 12]}
        fill="#ffe0d6"
        opacity={0.8}
      />
      <Rock
        points="-10,-10 170,-10 204,50 232,100 240,170 250,216 318,238 338,286 372,330 400,410 -10,410"
        fill="#ffab54 #d9603c #6c3050 #2f2450"
        roughness={3}
      />
      <Rock
        points="-10,-10 110,-10 128,60 118,130 150,200 90,270 -10,320"
        fill="#7c3048"
        opacity={0.5}
        roughness={4}
      />
      <Strata
        ledges={[
          '0,-6 90,12 182,18',
          '0,36 110,40 200,52',
          '70,66 214,72',
          '0,84 120,100 228,100',
          '0,132 100,124 232,134',
          '110,154 236,152',
          '0,180 90,168 170,170',
        ]}
        light="#ffd08a"
        shade="#5c2040"
      />
      <Scatter
        kind="crack"
        area="0,0 170,0 230,130 220,180 0,190"
        count={50}
        sizes={[14, 22]}
        fill="#5c2440"
        opacity={0.4}
      />
      <Shape d="M0 214q120-34 240-22l4 38-70 22L0 300Z" fill="#2c1c3c #8a4048" />
      <Shape
        d="M0 204q120-30 252-20v9Q120 184 0 220ZM238 192h5v42h-5ZM206 191h6v48h-6ZM164 192h8v60h-8ZM104 196h10v74h-10ZM24 210h13v84H24Z"
        fill="#ffd9a0 #d98a68"
      />
      <Scatter
        kind="crack"
        area="290,270 330,270 390,400 300,400"
        count={40}
        sizes={[20, 36]}
        fill="#ff9a5c"
        opacity={0.5}
      />
      <Road
        points="110,440,290 176,356,160 250,298,88 280,262,50 258,240,30 214,234,18"
        fill="#c9807c #3c3458"
        edge="#ffc98a"
        marking="#ffe9c4"
      />
      <Scatter
        kind="stone"
        area="350,320 420,340 470,404 370,404"
        count={26}
        sizes={[14, 30]}
        fill="#271f48"
        light="#8a4c60"
      />
      <Scatter
        kind="ripple"
        area="380,326 440,336 510,400 450,400"
        count={40}
        sizes={[12, 24]}
        fill="#ffe6dc"
        opacity={0.8}
      />
      <Scatter
        kind="bush"
        area="0,330 90,290 20,380 0,400"
        count={30}
        sizes={[13, 24]}
        fill="#272c44"
        light="#6c6444"
      />
      <RearRider x={190} y={338} scale={1.55} angle={3} jersey="#35d0c0" />
      <Bird x={380} y={120} color="#4a2858" />
      <Bird x={402} y={134} scale={0.6} color="#4a2858" />
    </>
  );
}
