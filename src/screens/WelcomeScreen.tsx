import { Screen } from '../components/common/Screen';
import { WelcomeActions } from '../components/welcome/WelcomeActions';
import { WelcomeChoices } from '../components/welcome/WelcomeChoices';
import { WelcomeHero } from '../components/welcome/WelcomeHero';

export function WelcomeScreen() {
  return (
    <Screen footer={<WelcomeActions />}>
      <WelcomeHero />
      <WelcomeChoices />
    </Screen>
  );
}
