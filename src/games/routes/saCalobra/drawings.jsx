import {
  Band,
  Bird,
  Cloud,
  Hill,
  RearRider,
  Ridge,
  Road,
  Rock,
  Scatter,
  Shape,
  SideRider,
  Stroke,
  Sun,
  Tree,
} from '../drawing';
/** The road through the gap between two leaning limestone walls. */
export function RockGap() {
  return (
    <>
      <Band bottom={210} fill="#5ab9d6 #c6ebe4 #fff2cc" />
      <Sun x={306} y={138} radius={13} color="#fffdf0" glow="#fff6cf" />
      <Band top={200} bottom={300} fill="#1c86b4 #4fd0c8" />
      <Scatter
        kind="ripple"
        area="270,203 350,203 360,250 260,250"
        count={40}
        sizes={[5, 10]}
        fill="#fff"
        opacity={0.7}
      />
      <Ridge points="190,170 240,186 270,222 300,250" fill="#a6b4c0 #6f9ca4" base={290} />
      <Hill points="60,272 280,262 350,250 520,216" fill="#c9c47a #b98c5c" />
      <Scatter
        kind="bush"
        area="300,262 420,232 420,272 330,270"
        count={40}
        sizes={[8, 13]}
        fill="#47784e"
        light="#a3bc5c"
      />
      <Road
        points="270,430,290 296,350,160 304,300,92 292,274,52 250,263,30 190,262,20"
        fill="#d9b79c #575070"
        edge="#fbe7c4"
      />
      <Rock
        points="40,150 70,84 120,50 170,10 226,-10 282,-10 296,46 278,84 246,130 226,190 222,250 230,304 176,350 90,410 -10,410 -10,190"
        fill="#d9a782 #95707a #4b4264"
        roughness={3.5}
      />
      <Rock
        points="282,-10 296,46 278,84 246,130 226,190 222,250 230,304 204,290 196,220 208,150 244,84 254,30 244,-10"
        fill="#ffe0a8 #f0a462 #c97850"
        roughness={3}
      />
      <Rock
        points="170,10 176,80 142,150 136,250 104,320 96,210 112,130 120,50"
        fill="#5a4a70"
        opacity={0.5}
        roughness={4}
      />
      <Rock
        points="70,84 62,170 44,260 10,300 -10,190 40,150"
        fill="#f2c496 #95707a/0"
        roughness={3}
      />
      <Scatter
        kind="crack"
        area="40,170 190,20 250,40 200,290 20,370"
        count={130}
        sizes={[26, 50]}
        fill="#43385c"
        opacity={0.4}
      />
      <Rock
        points="610,130 560,70 500,44 450,-10 330,-10 304,40 326,76 362,118 384,180 388,250 376,306 420,352 470,410 610,410"
        fill="#8f7890 #5c5078 #2f3052"
        roughness={3.5}
      />
      <Rock
        points="330,-10 304,40 326,76 362,118 384,180 388,250 376,306 398,290 408,220 396,140 350,70 340,36 356,-10"
        fill="#e9b48c #c9805e #8a5a5a"
        roughness={3}
      />
      <Rock
        points="450,-10 500,44 496,130 514,220 490,310 462,210 466,120 436,60"
        fill="#b3929a #5c5078/0.2"
        roughness={4}
      />
      <Scatter
        kind="crack"
        area="380,20 590,130 590,380 420,310"
        count={130}
        sizes={[26, 50]}
        fill="#25264a"
        opacity={0.4}
      />
      <Shape d="M280 268h44l90 132H250Z" fill="#ffe6a8/0.5 #ffe6a8/0" />
      <Tree x={92} y={76} scale={0.55} angle={-14} fill="#2f6248" light="#86ac54" trunk="#4b3640" />
      <Tree x={532} y={62} scale={0.5} angle={12} fill="#2f6248" light="#86ac54" trunk="#4b3640" />
      <Scatter
        kind="grass"
        area="0,370 190,326 110,404 0,404"
        count={70}
        sizes={[16, 38]}
        fill="#2b4a48"
        light="#a3a85c"
      />
      <Scatter
        kind="bush"
        area="430,346 600,320 600,410 480,410"
        count={34}
        sizes={[18, 34]}
        fill="#1c3a40"
        light="#3a6650"
      />
      <RearRider x={312} y={338} scale={1.55} jersey="#16b3a8" />
    </>
  );
}

/** The bend that passes under itself, high above the sea. */
export function TieKnot() {
  return (
    <>
      <Band bottom={130} fill="#7cc4ec #fdf1dc" />
      <Cloud x={330} y={92} scale={0.7} fill="#fff #f3ece6" />
      <Band top={112} bottom={260} fill="#5aa7d8 #0f62b0 #17a9c0" />
      <Scatter
        kind="ripple"
        area="180,116 480,116 420,200 240,200"
        count={70}
        sizes={[5, 11]}
        fill="#d6f3ff"
        opacity={0.5}
      />
      <Shape d="M330 146v-15l8 15ZM328 146v-11l-6 11ZM321 148h18l-3 3h-12Z" fill="#fff" />
      <Ridge
        points="350,196 400,140 436,122 470,78 510,104 550,70 600,96"
        fill="#e9dcd4 #9aa4b8 #7f9a94"
        shade="#8a92b8 #8a92b8/0"
        roughness={2.6}
      />
      <Ridge
        points="0,70 56,40 110,88 150,80 200,136 240,158 290,204"
        fill="#f6e6d0 #aaa8b0 #7f9a80"
        shade="#7f84ac #7f84ac/0"
        roughness={2.6}
      />
      <Scatter
        kind="crack"
        area="0,80 60,56 230,170 0,200"
        count={90}
        sizes={[10, 20]}
        fill="#62668f"
        opacity={0.4}
      />
      <Scatter
        kind="crack"
        area="390,170 470,96 600,104 600,200"
        count={80}
        sizes={[10, 20]}
        fill="#62668f"
        opacity={0.35}
      />
      <Ridge
        points="0,184 110,172 220,190 320,186 440,176 600,160"
        fill="#d9cfa0 #b9ac68 #6c8450"
        roughness={2.4}
      />
      <Hill
        points="0,236 140,226 300,214 460,222 600,246"
        fill="#8a9858/0.6 #8a9858/0"
        base={290}
      />
      <Hill points="0,330 200,340 400,320 600,290" fill="#3f6048/0 #2c4a48/0.8" />
      <Scatter
        kind="stone"
        area="0,188 600,172 600,400 0,400"
        count={300}
        sizes={[3, 13]}
        fill="#8c8ca4"
        light="#f3eadc"
      />
      <Scatter
        kind="bush"
        area="0,190 600,176 600,400 0,400"
        count={110}
        sizes={[5, 13]}
        fill="#44694c"
        light="#8aa456"
      />
      <Rock points="608,166 540,190 500,226 560,250 608,294" fill="#e9dcd0 #7f84a4" roughness={4} />
      <Scatter
        kind="crack"
        area="600,176 520,222 600,280"
        count={40}
        sizes={[12, 20]}
        fill="#565a80"
        opacity={0.5}
      />
      <Rock points="-8,188 30,204 56,250 40,290 -8,324" fill="#c5bcc4 #62668f" roughness={4} />
      <Shape d="M240 326q4-40 28-40t26 32Z" fill="#2b2b52" />
      <Road
        hasHairpins
        foreshortening={0.5}
        points="200,268,22 84,238,15 226,214,10 140,199,7 250,189,5"
        fill="#7d7f9c"
        edge="#fff6e0"
        wall="#a8866c"
      />
      <Road
        foreshortening={0.55}
        points="170,262,22 226,280,27 280,322,33 350,356,37 440,354,37 492,316,34 474,270,30 410,250,28 350,250,28"
        fill="#7d7f9c #565a7c"
        edge="#fff6e0"
        wall="#a8866c"
        marking="#fff6e0"
      />
      <Shape d="M240 326q4-40 28-40t26 32q-20-18-54 8Z" fill="#23234a #23234a/0.5" />
      <Shape
        d="M60 330 200 278l150-22 40 4-62 26-22 38-12-6q-2-34-26-32t-28 42l-70 18Z"
        fill="#ecc596 #b5835e"
      />
      <Stroke d="M240 326q4-40 28-40t26 32" color="#fff0d0" width={4} dash="4 1" />
      <Stroke
        d="M150 314l84-20M140 326l92-20M170 331l60-13M304 282l34-7M304 294l16-3"
        color="#8f6448"
        dash="9 3"
        opacity={0.6}
      />
      <Road
        foreshortening={0.55}
        points="-30,372,44 90,312,37 200,274,32 300,255,29 362,249,28"
        fill="#7d7f9c #565a7c"
        edge="#fff6e0"
        marking="#fff6e0"
      />
      <SideRider x={250} y={266} angle={-10} scale={0.85} isFlipped jersey="#f0442e" />
      <Scatter
        kind="stone"
        area="0,392 200,384 330,412 0,420"
        count={26}
        sizes={[26, 40]}
        fill="#565a80"
        light="#c5bcc0"
      />
      <Scatter
        kind="grass"
        area="470,404 600,340 600,410"
        count={50}
        sizes={[22, 40]}
        fill="#3c5a44"
        light="#e0c97a"
      />
      <Bird x={250} y={72} color="#3d4a70" />
      <Bird x={226} y={86} scale={0.6} color="#3d4a70" />
    </>
  );
}
