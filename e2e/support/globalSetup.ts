import { startTestEnvironment } from './testEnvironment';

export default function setUpTests() {
  return startTestEnvironment();
}
