import { MONTH_NAMES } from '../answers/wording';
import { wordsOf } from './phrases';

/** Words that never change what a question is about. */
export const EVERYDAY_WORDS: ReadonlySet<string> = new Set(
  wordsOf(`
    a an the this that these those it its there here is are am be been being was were do does did
    doing done have has had having will would can could should shall may might must need needed
    needing want wanted going gonna go get got getting i me my we us our ourselves you your they
    them their he she him her his everyone everybody anyone anybody someone people one
    what which when where who how if whether and or but so also too then than as because of in
    on at to for with from by about over out up around during while whilst into along not no yes
    any some all both each other else more most much many lot lots bit little very really quite
    pretty just still even only ever actually generally usually normally typically typical usual
    normal average roughly approximately approx likely probably maybe mostly mainly main enough
    like kind sort type thing stuff something anything everything way
    please thanks thank hi hello hey ok okay oh well quick question wondering wonder know tell
    think reckon guess sure idea tip advice suggest suggestion recommend recommended
    recommendation help info information give list expect expected supposed meant look looking
    good best better great nice decent ideal fine alright worth important essential necessary
    possible easy easiest right proper special particular definitely okay top few couple
    trip holiday vacation stay staying visit visiting travel travelling traveling away arrive
    date week weekend fortnight day time year month season local locally city town country place
    area destination abroad first
    kid child children toddler baby teen teenager tween son daughter boy girl family grandkid
    grandchildren preschooler youngest eldest oldest young younger older small old age aged
    adult parent mum mom dad grandma grandpa granny nan nana grandad grandparent husband wife
    partner group two three four five six seven eight nine ten eleven twelve thirteen fourteen
    fifteen sixteen seventeen friendly suitable excited
    able anyway already apparently basically honestly exactly currently especially mean means
    realistically general overall rough basic simple handy useful helpful sensible
    rather fairly super totally absolutely seriously kinda find found make makes say
    plan planning planned hoping hope consider prepare prepared worry bother remember
    head heading land coming come per full entire whole next upcoming stay stays nowadays
    lad sister brother twin twins niece nephew cousin friend folks guys mine ours
    active energetic tiny big cheers sorry curious wise
    ${MONTH_NAMES.join(' ').toLowerCase()}
  `),
);

/** Short forms and slips that are too short, or too like another word, to correct by spelling. */
export const SHORT_FORMS: ReadonlyMap<string, string> = new Map(
  `whats=what is, wats=what is, wat=what, wht=what, waht=what, wot=what, hows=how is, hw=how,
   wheres=where is, whens=when is, whos=who is, theres=there is, thats=that is, whatll=what will,
   itll=it will, im=i am, ive=i have, weve=we have, theyre=they are, youd=you would, shes=she is,
   hes=he is, dont=do not, doesnt=does not, isnt=is not, wont=will not, cant=can not, arent=are not,
   shouldnt=should not, u=you, r=are, ur=your, n=and, teh=the, hte=the, th=the, da=the, ther=there,
   wil=will, shud=should, shld=should, cud=could, wud=would, ned=need, nede=need, wen=when,
   wer=where, wher=where, wich=which, abt=about, w=with, wiv=with, pls=please, plz=please,
   thx=thanks, yo=year old, yr=year, yrs=year, mo=month, hrs=hour, hr=hour, temp=temperature,
   temps=temperature, diff=difference, timezone=time zone, jetlag=jet lag, tshirts=t shirt,
   daytrip=day trip, daytrips=day trip, waterpark=water park, waterparks=water park,
   themepark=theme park, themeparks=theme park, cloths=clothes, wether=weather, pak=pack,
   kiddos=kid, kiddies=kid, littles=little one, babies=baby, families=family, childs=child,
   childrens=children, activities=activity, galleries=gallery, specialities=speciality,
   specialties=speciality, specialty=speciality, adaptor=adapter, adaptors=adapter, recs=idea,
   neighborhood=neighbourhood, neighborhoods=neighbourhood, center=centre, xmas=christmas,
   hols=holiday, wanna=want to, lol=, btw=, jan=january, feb=february, apr=april, jun=june,
   jul=july, aug=august, sep=september, sept=september, oct=october, nov=november, dec=december`
    .split(',')
    .map(pair => pair.trim().split('=') as [string, string]),
);
