import type { ChordShape } from '@setlist/chords';
import type { ReactElement } from 'react';

import { FretboardDiagram } from './FretboardDiagram.tsx';
import { PianoDiagram } from './PianoDiagram.tsx';

interface ShapeDiagramProps {
  shape: ChordShape;
  isLeftHanded: boolean;
  width?: number;
}

export function ShapeDiagram({ shape, isLeftHanded, width }: ShapeDiagramProps): ReactElement {
  if ('keys' in shape) return <PianoDiagram pressedKeys={shape.keys} width={width} />;
  return <FretboardDiagram fingering={shape.fingering} isLeftHanded={isLeftHanded} width={width} />;
}
