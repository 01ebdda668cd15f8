declare module '*.css';

declare module '*.webp' {
  const dataUrl: string;
  export default dataUrl;
}
