import { CatalogSheet } from '@/components/pages/catalog/CatalogSheet';
import { MoveToRoomSheet } from '@/components/pages/editor/furniture/MoveToRoomSheet';
import { DeleteFloorSheet, FloorMenuSheet } from '@/components/pages/editor/sheets/FloorSheets';
import { JoinerySheet } from '@/components/pages/editor/sheets/JoinerySheet';
import { MergeRoomSheet, RenameRoomSheet } from '@/components/pages/editor/sheets/RoomSheets';
import {
  DeletePlanSheet,
  PlanMenuSheet,
  RenamePlanSheet,
  ReplacePlanSheet,
} from '@/components/pages/home/PlanSheets';
import type { Sheet } from '@/services/redux/sheetSlice';
import { ViewerFloorSheet } from './ViewerFloorSheet';

export function SheetContent({ sheet }: { sheet: Sheet }) {
  switch (sheet.key) {
    case 'catalog':
      return <CatalogSheet />;
    case 'joinery':
      return <JoinerySheet openingId={sheet.openingId} />;
    case 'moveToRoom':
      return <MoveToRoomSheet itemId={sheet.itemId} />;
    case 'renameRoom':
      return <RenameRoomSheet roomId={sheet.roomId} />;
    case 'mergeRoom':
      return <MergeRoomSheet roomId={sheet.roomId} />;
    case 'floorMenu':
      return <FloorMenuSheet floorId={sheet.floorId} />;
    case 'deleteFloor':
      return <DeleteFloorSheet floorId={sheet.floorId} />;
    case 'viewerFloor':
      return <ViewerFloorSheet />;
    case 'planMenu':
      return <PlanMenuSheet planId={sheet.planId} />;
    case 'renamePlan':
      return <RenamePlanSheet planId={sheet.planId} />;
    case 'deletePlan':
      return <DeletePlanSheet planId={sheet.planId} />;
    case 'replacePlan':
      return <ReplacePlanSheet newPlan={sheet.newPlan} />;
  }
}
