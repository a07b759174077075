import { collection, deleteDoc, doc, getDoc, getDocs, query, where } from 'firebase/firestore/lite';

import { adminFirestore } from '../../dev/admin';
import { TestCompany } from '../support/testCompany';
import { commitAs, connectAs, isAllowed } from './rulesSupport';

test("a manager can neither read nor write their company's stored certificate", async () => {
  const { id: companyId, manager } = await TestCompany.create();
  const path = `fiscalCertificates/${companyId}`;
  await adminFirestore.doc(path).set({ companyId });
  const firestore = connectAs(manager);

  const results = await Promise.all(
    [
      getDoc(doc(firestore, path)),
      getDocs(query(collection(firestore, 'fiscalCertificates'), where('companyId', '==', companyId))),
      commitAs(manager, ['set', path, { companyId }]),
      deleteDoc(doc(firestore, path)),
    ].map(isAllowed),
  );

  expect(results).toEqual([false, false, false, false]);
});
