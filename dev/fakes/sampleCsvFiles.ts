/** Invented files in the layouts that the import reads. */
export const SAMPLE_CSV_FILES = {
  'gig-book.csv': `My gig book,,,
,,,
Date,Description,Venue,Amount
10/2/2026,Friday night trio,Blue Room,$325.00
10/2/2026,tip jar,Blue Room,$41.00
10/5/2026,guitar strings,,($18.00)
10/6/2026,lesson,,$50.00
10/6/2026,lesson,,$50.00
10/9/2026,parking downtown,,-12.5
10/10/2026,Alvarez wedding,Café Señor,"$1,150.00"
10/14/2026,transfer to savings,,-500
10/17/2026,door split,The Lantern,TBD
,Total,,"$1,085.50"
`,
  'paypal.csv': `Date,Time,TimeZone,Name,Type,Status,Currency,Gross,Fee,Net,Item Title,Note
10/01/2026,09:12:44,PDT,Nora Quist,General Payment,Completed,USD,"1,234.00",-36.90,"1,197.10",,wedding balance
10/02/2026,10:00:03,PDT,,General Withdrawal,Completed,USD,-900.00,0.00,-900.00,,
10/05/2026,14:31:10,PDT,Sweetwater,Express Checkout Payment,Completed,USD,-89.99,0.00,-89.99,Mic stand,
10/06/2026,08:02:51,PDT,Jonas Eck,General Payment,Completed,EUR,70.00,-2.40,67.60,,overdubs
10/07/2026,19:45:00,PDT,Ray Tull,General Payment,Denied,USD,60.00,-2.10,57.90,,lesson
`,
  'cash-app.csv': `Date,Transaction ID,Transaction Type,Currency,Amount,Fee,Net Amount,Asset Type,Asset Price,Asset Amount,Status,Notes,Name of sender/receiver,Account
2026-10-06 18:22:05 EDT,,P2P,USD,$100.00,-$2.90,$97.10,,,,COMPLETE,two lessons,Ivy Marsh,Cash Balance
2026-10-07 08:10:02 EDT,,Withdrawal,USD,-$80.00,-$1.40,-$78.60,,,,COMPLETE,,,Visa Debit
2026-10-08 23:41:17 EDT,,Cash Card,USD,-$9.15,$0.00,-$9.15,,,,FAILED,TACO BELL 0412,,Cash Balance
`,
  'venmo.csv': `Account Statement - (@Sam-Reyes) ,,,,,,,,,,,
Account Activity,,,,,,,,,,,
,ID,Datetime,Type,Status,Note,From,To,Amount (total),Amount (fee),Beginning Balance,Ending Balance
,,,,,,,,,,$310.00,
,4101,2026-06-01T01:39:54,Payment,Complete,tip!,Lou Park,Sam Reyes,+ $25.00,,,
,4102,2026-06-02T15:04:11,Charge,Complete,June lessons,Sam Reyes,Ivy Marsh,+ $180.00,,,
,4103,2026-06-03T17:20:45,Payment,Complete,sub pay,Sam Reyes,Dana Cole,- $150.00,,,
,4104,2026-06-04T12:00:09,Instant Transfer,Issued,,,,- $200.00,- $3.50,,
,,,,,,,,,,,$165.00
`,
  'chase.csv': `Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #
DEBIT,10/02/2026,"STARBUCKS STORE 1189     NASHVILLE TN",-5.75,DEBIT_CARD,2494.25,,
CREDIT,10/05/2026,"GIGSALAD INC PPD 7781",427.50,ACH_CREDIT,2921.75,,
CREDIT,10/06/2026,"Online Transfer from SAV ...4410",300.00,ACCT_XFER,3221.75,,
DEBIT,10/07/2026,"Payment to Chase card ending in 9921",-250.00,LOAN_PMT,2971.75,,
`,
  'bank-of-america.csv': `Description,,Summary Amt.
Beginning balance as of 10/01/2026,,"5,000.00"
Total credits,,"260.00"
Total debits,,"-4,200.00"
Ending balance as of 10/09/2026,,"1,060.00"

Date,Description,Amount,Running Bal.
10/01/2026,Beginning balance as of 10/01/2026,,"5,000.00"
10/02/2026,"GUITAR CENTER #612","-4,200.00","800.00"
10/05/2026,"VENMO DES:CASHOUT ID:1042","200.00","1,000.00"
10/09/2026,"Zelle payment from IVY MARSH for "lesson"; Conf# k2x9","60.00","1,060.00"
`,
};
