import type { IconName } from '@/components/common/Icon';
import type { RoomType } from '@/domain/plan';

export const ROOM_ICONS: Record<RoomType, IconName> = {
  room: 'vector-square',
  livingRoom: 'sofa-outline',
  livingKitchen: 'sofa-outline',
  kitchen: 'stove',
  diningRoom: 'silverware-fork-knife',
  bedroom: 'bed-double-outline',
  childBedroom: 'bed-outline',
  bathroom: 'bathtub-outline',
  toilet: 'toilet',
  hall: 'door',
  landing: 'stairs',
  office: 'desk',
  laundry: 'washing-machine',
  dressingRoom: 'hanger',
  storage: 'package-variant-closed',
  garage: 'garage',
  balcony: 'balcony',
  terrace: 'umbrella-beach-outline',
  garden: 'tree-outline',
};
