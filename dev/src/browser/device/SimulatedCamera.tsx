import type { Camera, ViewfinderProps } from '@fishing-chart/app/device/camera';
import type { Documents } from '@fishing-chart/app/device/documents';
import { action, makeObservable, observable } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useImperativeHandle, useRef } from 'react';
import { drawFishWithCard } from '../../catches/fishPicture';
import { drawRulerPicture } from '../../catches/rulerPicture';

function toDataUrl(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export const CAMERA_PICTURES = {
  fish: { label: '42 cm snapper and card', url: toDataUrl(drawFishWithCard(42)) },
  ruler: { label: '300 mm ruler and card', url: toDataUrl(drawRulerPicture()) },
};

async function captureImage(image: HTMLImageElement): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(image.naturalWidth, image.naturalHeight);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

const PictureViewfinder = observer(function PictureViewfinder({
  camera,
  ref,
  onReady,
  onError,
}: ViewfinderProps & { camera: SimulatedCamera }) {
  const imageRef = useRef<HTMLImageElement>(null);
  useImperativeHandle(ref, () => ({ capturePhoto: () => captureImage(imageRef.current!) }), []);
  return (
    <img
      ref={imageRef}
      alt="Viewfinder"
      src={camera.pictureUrl}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
      onLoad={onReady}
      onError={() => onError(new Error('The camera picture is not an image.'))}
    />
  );
});

/** A camera that sees the picture chosen in the panel. Its gallery is the file chooser. */
export class SimulatedCamera implements Camera {
  pictureUrl = CAMERA_PICTURES.fish.url;

  constructor(private readonly documents: Documents) {
    makeObservable(this, { pictureUrl: observable, showPicture: action, showFile: action });
  }

  readonly Viewfinder = (props: ViewfinderProps) => <PictureViewfinder {...props} camera={this} />;

  showPicture(name: keyof typeof CAMERA_PICTURES): void {
    this.pictureUrl = CAMERA_PICTURES[name].url;
  }

  showFile(file: File): void {
    this.pictureUrl = URL.createObjectURL(file);
  }

  async pickPhoto(): Promise<Uint8Array | null> {
    return (await this.documents.pickDocument(Infinity))?.bytes ?? null;
  }
}
