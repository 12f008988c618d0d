import type { PlayerProps } from './playerProps';

export function Player({ kind, source, label, onFailure }: PlayerProps) {
  const shared = { src: source.uri, controls: true, 'aria-label': label, onError: onFailure };
  return kind === 'video' ? (
    <video {...shared} playsInline style={{ position: 'absolute', width: '100%', height: '100%' }} />
  ) : (
    <audio {...shared} style={{ margin: 'auto', width: '90%', maxWidth: 480 }} />
  );
}
