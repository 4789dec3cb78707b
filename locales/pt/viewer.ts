import type { viewer as en } from '../en/viewer';

export const viewer: typeof en = {
  loading: 'A construir a casa…',
  backToPlan: 'Voltar à planta',
  hideWalls: 'Sem paredes',
  fitView: 'Enquadrar',
  outside: 'Exterior',
  joystick: 'Manípulo para andar',
  minimap: 'Mapa. Posição atual: {{room}}',
  modes: {
    dollhouse: 'Maqueta',
    walk: 'Passeio',
  },
  stage: {
    dollhouse: 'Vista 3D de cima',
    walk: 'Vista 3D ao nível dos olhos',
  },
  actions: {
    stepForward: 'Avançar',
    stepBack: 'Recuar',
    turnLeft: 'Virar à esquerda',
    turnRight: 'Virar à direita',
    chooseMaterials: 'Materiais: {{room}}',
    zoomIn: 'Aproximar',
    zoomOut: 'Afastar',
  },
  floors: {
    title: 'Mudar de piso',
    all: 'Casa inteira',
    onlyOne: 'Esta planta tem um piso. É possível adicionar mais em 2D.',
  },
  materials: {
    title: 'Materiais',
    mixed: 'Vários materiais',
    map: 'Mapa. Escolha uma divisão para mudar os materiais',
    noRoom: 'Este piso ainda não tem divisões. Toque numa parede para mudar o material.',
    nothingToUndo: 'Não há nada para anular.',
    scopes: {
      floor: 'Chão',
      wall: 'Parede',
      allWalls: 'Paredes',
    },
  },
  empty: {
    title: 'Este piso ainda está vazio',
    message: 'Desenhe uma divisão e volte para a visitar.',
    action: 'Desenhar uma divisão',
  },
  unsupported: {
    title: 'O 3D não está disponível neste dispositivo',
    message:
      'Os gráficos são demasiado antigos para a vista 3D. Pode continuar a desenhar, mobilar e exportar em 2D.',
  },
  failed: {
    title: 'Não foi possível iniciar a vista 3D',
    message: 'A planta está intacta. Feche outras aplicações e tente de novo.',
  },
};
