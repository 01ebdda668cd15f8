import axios from 'axios';
import { LOOPBACK, PORTS, PROJECT_ID } from '../../dev/addresses';

export async function clearFirestore(projectId = PROJECT_ID) {
  const emulatorUrl = `http://${LOOPBACK}:${PORTS.firestore}/emulator/v1`;
  await axios.delete(`${emulatorUrl}/projects/${projectId}/databases/(default)/documents`);
}
