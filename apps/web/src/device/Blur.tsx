export function Blur() {
  return <div style={{ position: 'absolute', inset: 0, backdropFilter: 'blur(20px)' }} />;
}
