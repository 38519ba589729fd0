export const tipTexts = {
  keepBreathing:
    'Breathe slowly and all the time, and never hold your breath. Gas expands as you rise, and most in the shallows.',
  equaliseEarly:
    'Equalise gently before your ears hurt, starting at the surface. If they won’t clear, rise a little and try again. Never force it, and don’t dive with a cold.',
  buddyCheck:
    'Check each other before every dive: buoyancy, weights, releases and gas. Take a few breaths while you watch the gauge. If the needle dips, the valve is not fully open.',
  weightCheck:
    'With a nearly empty cylinder and no gas in your jacket, you should just be able to hold your safety stop. Note that weight, with the suit and the water you used.',
  slowAscent:
    'Ascend no faster than your computer allows, make a safety stop of three to five minutes, and go slowest from there to the surface.',
  withinTraining:
    'Stay within the depth that you were trained for, even when a guide goes deeper. Your gas and your no-stop time both shrink quickly with depth.',
  shivering:
    'If you shiver or your fingers go numb, end the dive. Cold hands are slow with a mask, an inflator or a weight release.',
  buoyancyFirst:
    'Take a camera down only once you can hover without using your hands. No picture is worth touching the reef or losing your buddy.',
  analyseNitrox:
    'Analyse every nitrox cylinder yourself, mark it with the mix and its maximum depth, and set that mix on your computer before you get in.',
  flying:
    'Wait at least 12 hours before flying after one no-stop dive, and at least 18 after several. A full day is better, and decompression dives need longer still.',
  markerBuoy:
    'Practise sending up a marker buoy in calm, shallow water. Keep the line away from your gear, and let go of the reel if it jams.',
  ownComputer:
    'Use your own computer on every dive of a trip, and never share one. In a pair, follow whichever computer is more cautious.',
  gasAtDepth:
    'At 30 m (100 ft) each breath takes four times the gas that it does at the surface. Agree on a turn pressure first, and read your gauge more often as you go down.',
  freeFlow:
    'In cold water, use a regulator that is rated for it. Avoid breathing from it in freezing air, and don’t inflate while you inhale: both invite a free flow.',
  getClose:
    'Water swallows colour and contrast, so get close rather than zoom. Let animals come to you, and never move or corner one for a picture.',
  symptoms:
    'Numbness, weakness, joint pain, dizziness or a rash after a dive may be decompression illness, whatever your computer showed. Breathe oxygen, call the emergency services and stay out of the water.',
  reserveForTwo:
    'Work out the gas that two stressed divers need to reach the surface from the deepest point, stops included. Start up before your gauge falls to it.',
  narcosis:
    'Narcosis dulls the very judgement that would notice it. Decide your limits on the surface, and ascend when you or your buddy turn slow, anxious or oddly cheerful.',
  hardWork:
    'Hard finning at depth builds up carbon dioxide, which worsens narcosis and raises the risk of oxygen toxicity. If you get short of breath, stop, signal, breathe fully and go shallower.',
  drysuitDrills:
    'Rehearse a stuck drysuit inflator and a feet-first ascent in shallow water, wearing the gloves that you really dive in.',
  warmStops:
    'Being warm at depth and cold on the stops is the worst order for decompression. Dress for the end of the dive, and add margin when you are chilled.',
  strobes:
    'To cut backscatter, move your strobes out and behind the port, so that only the edges of their beams meet on the subject. Spare an animal repeated flashes.',
  cameraAlarms:
    'A viewfinder makes minutes vanish. Set depth and time alarms, and look at your gas, your computer and your buddy after every subject.',
  gasSwitch:
    'At every gas switch, read the cylinder’s maximum depth, check your own depth, trace the hose to the regulator and have a teammate confirm. Then switch the computer.',
  lostGas:
    'Carry written schedules for a lost decompression gas and for a dive that runs deeper or longer, and check that the team’s gas covers each of them.',
  prebreathe:
    'Build a rebreather from its checklist, prebreathe it while you watch the ppO2, and know your ppO2 at all times. When in doubt, bail out.',
  gasDensity:
    'Choose helium for gas density as well as narcosis. Aim for 5.2 g/l or less at the deepest point, and treat 6.2 g/l as the limit.',
  hypoxicMix:
    'A hypoxic mix can make you black out near the surface without warning. Mark its minimum depth, and start and end the dive on a gas that is breathable there.',
  coldScrubber:
    'Cold, depth and hard work all shorten a scrubber’s life. Plan by the maker’s rating for those conditions, and never stretch a fill for one more dive.',
  stowCamera:
    'Clip the camera off before gas switches and ascents, where it can’t cover a valve or a bailout regulator. Agree beforehand that it is the first thing to be dropped.',
} as const;
