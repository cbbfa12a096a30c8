import { addAccount, addPost, addToken } from '@/dev/api/fakeDatabase';
import { createProfile } from '@/dev/api/fakeResponses';
import { encodeRecord, getCollectionKeyPrefix } from '@/src/store/persistence/recordFormat';

import { createFakeServices } from '../createFakeServices';

/** Returns the services of a phone whose member is signed in, and a second member, `author`. */
export function createSignedInServices({ hasAcceptedRules = true, ...accountFields } = {}) {
  const services = createFakeServices();
  const { apiDatabase } = services;
  const member = addAccount(apiDatabase, {
    email: 'member@example.com',
    displayName: 'Member',
    ...accountFields,
  });
  const author = addAccount(apiDatabase, { email: 'author@example.com', displayName: 'Author' });
  services.tokenStorage.token = addToken(apiDatabase, member);
  services.storage.entries.set(
    `${getCollectionKeyPrefix('account')}current`,
    encodeRecord({
      profile: createProfile(member),
      rulesAcceptedByUid: hasAcceptedRules ? member.uid : null,
    }),
  );
  return {
    services,
    member,
    author,
    /** Publishes on the fake server, as `author` unless `fields` names another. */
    publishPost: (text, fields = {}) => addPost(apiDatabase, { author, text, ...fields }),
  };
}

/** Returns the requests sent so far, each as "METHOD /path". */
export function listRequests(services) {
  return services.apiTransport.sendRequest.mock.calls.map(
    ([{ method, path }]) => `${method} ${path}`,
  );
}
