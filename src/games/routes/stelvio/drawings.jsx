import {
  Band,
  Cloud,
  Hill,
  House,
  Pine,
  Ridge,
  Road,
  Rock,
  Scatter,
  Shape,
  SideRider,
} from '../drawing';
/** The ladder of hairpins beside the Braulio waterfall, on a summer morning. */
export function BraulioHairpins() {
  return (
    <>
      <Band bottom={190} fill="#3fa2c0 #a9dde0 #f6f3d8" />
      <Cloud x={400} y={84} scale={0.9} fill="#fff #d5eeea" />
      <Ridge
        points="100,130 180,84 222,102 290,52 340,96 372,82 430,118 500,90 600,130"
        fill="#fff #a8c8d6 #8db4c0"
        shade="#7ea4c4 #8db4c0/0"
        base={220}
      />
      <Hill points="0,156 180,140 300,130 400,140 520,128" fill="#c5d67a #6fae58 #2d7a55" />
      <Rock
        points="210,142 150,250 60,330 0,400 120,400 130,320 176,240"
        fill="#2a7058/0 #1d5c50/0.6"
        roughness={4}
      />
      <Rock
        points="380,138 440,140 470,400 410,380 428,300 392,220"
        fill="#2a7058/0.1 #1d5c50/0.6"
        roughness={4}
      />
      <Scatter
        kind="grass"
        area="160,190 410,190 440,400 0,400"
        count={260}
        sizes={[3, 9]}
        fill="#3a8454"
        light="#b5d474"
        opacity={0.7}
      />
      <Scatter
        kind="stone"
        area="150,150 420,150 480,400 60,400"
        count={190}
        sizes={[2, 7]}
        fill="#5b8074"
        light="#d5dcc0"
      />
      <Rock
        points="610,20 560,44 520,92 478,112 432,150 420,200 440,270 470,410 610,410"
        fill="#7f93a6 #45637a #21484f"
        roughness={3}
      />
      <Rock
        points="560,44 520,92 478,112 432,150 424,186 462,152 492,146 486,184 530,120 552,108"
        fill="#d9d8c8 #8fa3a4"
      />
      <Rock points="610,120 548,170 520,230 540,290 566,214 610,190" fill="#2f4f66" opacity={0.6} />
      <Scatter
        kind="crack"
        area="440,190 600,60 600,330 470,330"
        count={70}
        sizes={[20, 34]}
        fill="#203d52"
        opacity={0.45}
      />
      <Rock
        points="462,140 476,132 472,200 488,270 506,380 432,384 436,280 446,200"
        fill="#1f3c52"
        opacity={0.6}
      />
      <Shape
        d="M464 138q-12 26-12 62-7 30-5 66-8 50-3 112h46q-6-62-17-108 0-40-10-70-1-36 8-64Z"
        fill="#fff #9fdce6 #e6fafa #7fc8d8"
      />
      <Scatter
        kind="crack"
        area="454,190 462,190 486,370 446,370"
        count={70}
        sizes={[16, 34]}
        fill="#fff"
      />
      <Scatter
        kind="flower"
        area="436,356 498,350 506,382 428,386"
        count={50}
        sizes={[6, 16]}
        fill="#fff"
        opacity={0.6}
      />
      <Road
        hasHairpins
        foreshortening={0.55}
        points="-20,392,34 408,330,24 168,284,19 384,247,15 204,217,12 364,193,10 236,173,8 346,157,6.5 268,144,5 320,134,4"
        fill="#9aa3b4 #525c78"
        edge="#fbf4dc"
        wall="#7d7f6c"
      />
      <House x={330} y={136} scale={0.6} wall="#b5402f" roof="#4b4658" />
      <Rock
        points="-10,10 40,30 76,84 120,104 164,148 150,196 112,238 84,300 -10,346"
        fill="#5d7590 #2c5560 #1c4a48"
        roughness={3}
      />
      <Rock
        points="40,30 76,84 120,104 164,148 152,186 128,146 102,136 104,186 66,122 44,100"
        fill="#b9c2c4 #5f8484"
      />
      <Scatter
        kind="crack"
        area="0,50 120,150 90,260 0,300"
        count={50}
        sizes={[20, 32]}
        fill="#193b4a"
        opacity={0.45}
      />
      <Scatter
        kind="pine"
        area="0,260 130,214 84,310 0,350"
        count={90}
        sizes={[18, 40]}
        fill="#123a3c"
        light="#2e6e52"
      />
      <Hill points="250,410 380,392 480,372 600,330" fill="#2f7450 #143c3a" />
      <Scatter
        kind="flower"
        area="380,400 600,340 600,400"
        count={130}
        sizes={[2, 5]}
        fill="#f58aa8"
      />
      <Pine x={548} y={384} scale={1.3} fill="#0f3236" light="#286650" />
      <Pine x={588} y={400} scale={1.8} fill="#0f3236" light="#286650" />
      <SideRider x={316} y={348} angle={-6} scale={1.05} jersey="#ff6fa5" />
    </>
  );
}

/** The hairpins on the far side of the pass, under the Ortler's glaciers at dusk. */
export function OrtlerAlpenglow() {
  return (
    <>
      <Band bottom={230} fill="#252c66 #7a5a9e #f29a9a #ffd2a6" />
      <Scatter
        kind="flower"
        area="0,0 600,0 600,64 0,64"
        count={46}
        sizes={[1.6, 1]}
        fill="#fff"
        opacity={0.8}
      />
      <Cloud kind="stratus" x={230} y={96} fill="#ffc2b4 #d98aa6" />
      <Ridge
        points="60,180 150,138 196,158 246,132 320,176"
        fill="#c794b8 #8573ae"
        shade="#8573ae #8573ae/0"
        base={300}
      />
      <Ridge
        points="220,240 300,158 346,100 384,68 424,60 470,92 504,126 548,102 600,138"
        fill="#ffb596 #a06a9c #3d4482 #303a72"
        shade="#5c5598 #3d4482/0"
        roughness={2.2}
      />
      <Rock
        points="346,100 384,68 424,60 428,86 412,110 416,150 392,124 376,160 368,118 336,134"
        fill="#fff4e4 #ffb9b4"
      />
      <Rock
        points="424,60 470,92 504,126 498,168 474,136 462,182 446,124 412,110 428,86"
        fill="#d6b9e0 #9a96d2"
      />
      <Rock points="504,126 548,102 552,128 536,164 526,138" fill="#ffd9cc #d9a4c4" />
      <Scatter
        kind="crack"
        area="290,180 350,130 600,170 600,250 300,250"
        count={70}
        sizes={[16, 30]}
        fill="#343a78"
        opacity={0.4}
      />
      <Band top={190} bottom={330} fill="#c9a6d0/0 #c9a6d0/0.65" />
      <Ridge points="340,330 450,272 530,244 600,206" fill="#414b88 #262f62" />
      <Scatter
        kind="pine"
        area="400,304 600,214 600,380 460,380"
        count={260}
        sizes={[9, 20]}
        fill="#222a5a"
      />
      <Ridge
        points="-8,88 60,122 150,160 270,196 370,262 460,340 540,400"
        fill="#ffe0d8 #b9b4e2 #6c74b8"
        roughness={2}
      />
      <Rock
        points="-8,88 60,122 150,160 96,160 110,190 54,176 60,232 20,210 -8,264"
        fill="#7a5f96 #4c4c8c"
        roughness={3}
      />
      <Scatter
        kind="stone"
        area="0,220 150,170 270,204 500,390 0,400"
        count={240}
        sizes={[3, 11]}
        fill="#55548f"
        light="#9584b4"
      />
      <Rock points="0,290 70,270 130,290 60,300 30,350 0,360" fill="#5c5ea4" opacity={0.5} />
      <Rock
        points="330,250 370,262 460,340 540,400 470,400 420,330"
        fill="#ffd9dc"
        opacity={0.45}
      />
      <Road
        hasHairpins
        foreshortening={0.55}
        points="560,440,46 96,346,30 384,303,19 128,268,15 318,242,12 140,221,9.5 258,205,7.5 150,191,6 212,180,3"
        fill="#5a568c #292c58"
        edge="#fff0ea"
        wall="#6a5c94"
      />
      <SideRider x={236} y={326} angle={-4} scale={1} jersey="#ffd23c" />
      <Scatter
        kind="stone"
        area="0,380 120,396 200,420 0,420"
        count={26}
        sizes={[26, 36]}
        fill="#1f2450"
        light="#41427e"
      />
    </>
  );
}
