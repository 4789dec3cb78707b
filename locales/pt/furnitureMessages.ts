import type { furnitureMessages as en } from '../en/furnitureMessages';

export const furnitureMessages: typeof en = {
  errors: {
    furnitureDoesNotFit:
      'Não caberia por {{shortfall}}: precisa de {{needed}} e a divisão tem {{available}}.',
    furnitureNotFound: 'Este móvel já não está na planta.',
    furnitureSizeOutOfRange: 'Introduza uma medida entre {{min}} e {{max}}.',
    furnitureAngleInvalid: 'Introduza um ângulo em graus, por exemplo 90.',
    furnitureElevationOutOfRange: 'Introduza uma altura ao chão entre 0 e {{max}}.',
    furnitureClearanceOutOfRange: 'Há espaço para uma distância entre 0 e {{max}}.',
    furnitureTooFarFromOrigin: 'Os móveis têm de ficar a menos de {{max}} do centro da planta.',
    furnitureLimitReached: 'Um piso tem no máximo {{count}} móveis. Elimine um para adicionar outro.',
  },
  notices: {
    furnitureLeftRecess: 'Faltam {{shortfall}} ao recanto, por isso o móvel saiu dele.',
    furnitureMarkedAsNotFitting: 'Um móvel não cabe: faltam {{shortfall}} à divisão.',
  },
};
