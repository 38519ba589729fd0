import type {AnyWording} from '../../wording';

export const en = {
  label: 'Map',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  group: '{{total}} places. Zoom in on them',
  listOnly: 'This version of the app has no map, so the places are listed.',
  choose: 'Tap the map to set the position.',
  chosen: 'Position: {{latitude}}, {{longitude}}',
  useCentre: 'Use the centre of the map',
  north: '{{degrees}}° N',
  south: '{{degrees}}° S',
  east: '{{degrees}}° E',
  west: '{{degrees}}° W',
} as const;

export const fr: AnyWording<typeof en> = {
  label: 'Carte',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  group: '{{total}} lieux. Zoomer dessus',
  listOnly:
    'Cette version de l’app n’a pas de carte\u00a0: les lieux sont donc affichés en liste.',
  choose: 'Touchez la carte pour définir la position.',
  chosen: 'Position\u00a0: {{latitude}}, {{longitude}}',
  useCentre: 'Utiliser le centre de la carte',
  north: '{{degrees}}° N',
  south: '{{degrees}}° S',
  east: '{{degrees}}° E',
  west: '{{degrees}}° O',
};

export const es: AnyWording<typeof en> = {
  label: 'Mapa',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  group: '{{total}} lugares. Acercar para verlos',
  listOnly:
    'Esta versión de la app no tiene mapa, así que los lugares se muestran en una lista.',
  choose: 'Toca el mapa para fijar la posición.',
  chosen: 'Posición: {{latitude}}, {{longitude}}',
  useCentre: 'Usar el centro del mapa',
  north: '{{degrees}}° N',
  south: '{{degrees}}° S',
  east: '{{degrees}}° E',
  west: '{{degrees}}° O',
};

export const it: AnyWording<typeof en> = {
  label: 'Mappa',
  zoomIn: 'Ingrandisci',
  zoomOut: 'Riduci',
  group: '{{total}} luoghi. Ingrandisci per vederli',
  listOnly:
    'Questa versione dell’app non ha la mappa, quindi i luoghi sono in un elenco.',
  choose: 'Tocca la mappa per impostare la posizione.',
  chosen: 'Posizione: {{latitude}}, {{longitude}}',
  useCentre: 'Usa il centro della mappa',
  north: '{{degrees}}° N',
  south: '{{degrees}}° S',
  east: '{{degrees}}° E',
  west: '{{degrees}}° O',
};

export const pt: AnyWording<typeof en> = {
  label: 'Mapa',
  zoomIn: 'Aproximar',
  zoomOut: 'Afastar',
  group: '{{total}} locais. Aproximar para vê-los',
  listOnly: 'Esta versão não tem mapa, por isso os locais aparecem numa lista.',
  choose: 'Toque no mapa para definir a posição.',
  chosen: 'Posição: {{latitude}}, {{longitude}}',
  useCentre: 'Usar o centro do mapa',
  north: '{{degrees}}° N',
  south: '{{degrees}}° S',
  east: '{{degrees}}° E',
  west: '{{degrees}}° O',
};

export const de: AnyWording<typeof en> = {
  label: 'Karte',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  group: '{{total}} Orte. Heranzoomen',
  listOnly:
    'Diese Version der App hat keine Karte, daher stehen die Orte in einer Liste.',
  choose: 'Tippe auf die Karte, um die Position festzulegen.',
  chosen: 'Position: {{latitude}}, {{longitude}}',
  useCentre: 'Kartenmitte verwenden',
  north: '{{degrees}}° N',
  south: '{{degrees}}° S',
  east: '{{degrees}}° O',
  west: '{{degrees}}° W',
};

export const ko: AnyWording<typeof en> = {
  label: '지도',
  zoomIn: '확대',
  zoomOut: '축소',
  group: '장소 {{total}}곳. 확대해서 보기',
  listOnly: '이 버전의 앱에는 지도가 없어 장소를 목록으로 표시합니다.',
  choose: '지도를 탭하여 위치를 설정하세요.',
  chosen: '위치: {{latitude}}, {{longitude}}',
  useCentre: '지도 중심 사용',
  north: '북위 {{degrees}}°',
  south: '남위 {{degrees}}°',
  east: '동경 {{degrees}}°',
  west: '서경 {{degrees}}°',
};
