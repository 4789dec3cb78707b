import type { tutorial as en } from '../en/tutorial';

export const tutorial: typeof en = {
  titles: {
    tutorial2d: 'Tutorial 2D',
    tutorial3d: 'Tutorial 3D',
  },
  progress: '{{done}} de {{total}}',
  dismiss: 'Ocultar o tutorial',
  dismissed: 'Pode retomar o tutorial nas Definições.',
  showToolbar: 'Toque primeiro em Concluir para ver as ferramentas.',
  finished: 'As seis concluídas',
  continueIn: {
    tutorial2d: 'Toque em 2D para as outras seis tarefas.',
    tutorial3d: 'Toque em 3D para as outras seis tarefas.',
  },
  allFinished: 'Já pode desenhar a sua casa.',
  tasks: {
    drawRectangle: {
      title: 'Desenhe uma divisão retangular',
      hint: 'Toque em Divisão e arraste na grelha.',
    },
    drawFreeShape: {
      title: 'Desenhe uma divisão livre',
      hint: 'Toque em Livre, em cada canto e de novo no primeiro.',
    },
    typeLength: {
      title: 'Escreva o comprimento de uma parede',
      hint: 'Toque numa parede e escreva a sua medida.',
    },
    addOpening: {
      title: 'Adicione uma porta ou janela',
      hint: 'Toque em Vão, escolha uma porta e toque numa parede.',
    },
    addFurniture: {
      title: 'Adicione um móvel',
      hint: 'Toque em Móveis e escolha um.',
    },
    transformFurniture: {
      title: 'Rode-o ou redimensione-o',
      hint: 'Escolha um móvel e arraste uma pega.',
    },
    orbit: {
      title: 'Rode a maquete',
      hint: 'Arraste um dedo sobre a casa.',
    },
    hideWalls: {
      title: 'Oculte as paredes',
      hint: 'Toque no botão assinalado para ver tudo.',
    },
    changeMaterial: {
      title: 'Mude um material',
      hint: 'Toque num chão ou parede e escolha uma amostra.',
    },
    walk: {
      title: 'Dê um passeio',
      hint: 'Mude para o passeio e empurre o joystick.',
    },
    lookAround: {
      title: 'Olhe em volta',
      hint: 'No passeio, arraste fora do joystick.',
    },
    passDoor: {
      title: 'Passe por uma porta',
      hint: 'Caminhe até uma porta e continue.',
    },
  },
};
