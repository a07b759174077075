import { GATEWAY_REPLIES, type GatewayName, setGatewayReply } from '../../test/fakes/gatewayReplies';
import { adminFirestore } from '../admin';
import { runScript } from './processes';

runScript(async () => {
  const [gatewayArgument, replyArgument] = process.argv.slice(2);
  const gateway = (Object.keys(GATEWAY_REPLIES) as GatewayName[]).find((name) => name === gatewayArgument);
  const reply = gateway && GATEWAY_REPLIES[gateway].find((name) => name === replyArgument);
  if (!reply) {
    const usages = Object.entries(GATEWAY_REPLIES).map(([name, replies]) => `${name} ${replies.join('|')}`);
    throw new Error(`Usage: npm run dev:reply -- ${usages.join('  or  ')}`);
  }
  for (const { id } of await adminFirestore.collection('companies').listDocuments()) {
    await setGatewayReply(adminFirestore, id, gateway, reply);
  }
  console.log(`The ${gateway} fake now replies: ${reply}`);
});
