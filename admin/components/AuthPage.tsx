import type { ReactNode } from 'react';
import dancer from '../../assets/covers/welcome.webp';

/** Layout for users who are signed out or lack the editor role. */
export function AuthPage({ title, children }: { title: string; children: ReactNode }) {
  return (
    <main className="auth-page">
      <img src={dancer} alt="" />
      <div className="stack">
        <p className="overline">Aplomb</p>
        <h1>{title}</h1>
        {children}
      </div>
    </main>
  );
}
