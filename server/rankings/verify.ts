export { verifyLedger } from '../record/verify';
